/** Runs asynchronous operations one at a time, in call order. */
export class Mutex {
  private tail: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    const result = this.tail.then(operation);
    // The caller receives the rejection through `result`; later operations still run.
    this.tail = result.catch(() => undefined);
    return result;
  }
}
