export interface EventStreamRequest {
  url: string;
  headers: Record<string, string>;
  body: string;
  /** The event names to listen for. */
  eventNames: readonly string[];
}

export interface EventStreamListener {
  onEvent(name: string, data: string): void;
  /** `status` is the response's, or 0 without a response. The stream is already closed. */
  onError(status: number): void;
}

/** Streams server-sent events from a POST, which the phone's `fetch` cannot do. */
export interface EventStream {
  /**
   * Sends exactly one request, and returns the function that closes it. A normal end of the
   * response is not reported, so the caller relies on a final event.
   */
  open(request: EventStreamRequest, listener: EventStreamListener): () => void;
}
