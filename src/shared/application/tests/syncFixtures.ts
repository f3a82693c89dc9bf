import { randomUUID } from 'node:crypto';

import { createInMemoryBackend, signIn } from '../../../../test/backends';
import { buildExpense, buildProject } from '../../../../test/factories';
import { createFakeClock } from '../../../../test/fakes/fakeClock';
import { InMemoryApi } from '../../../../test/inMemoryApi/InMemoryApi';
import { type Backend, TestDevice } from '../../../../test/TestDevice';

export const DAY_MS = 86_400_000;

/** Two synced devices of a new user, who has one project with one expense of 100. */
export async function openDevicePair(backend: Backend) {
  const credentials = await signIn(backend);
  const openDevice = () => TestDevice.open(backend, credentials);
  const [first, second] = await Promise.all([openDevice(), openDevice()]);
  const projectId = randomUUID();
  const expense = buildExpense({ projectId, amount: 100 });
  await first.create('project', buildProject({ id: projectId }));
  await first.create('expense', expense);
  await syncInOrder(first, second);
  return {
    credentials,
    first,
    second,
    openDevice,
    projectId,
    expenseId: expense.id,
  };
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) {
    await device.sync();
  }
}

export function failRequest(): Promise<Response> {
  return Promise.reject(new TypeError('Network request failed'));
}

/** The server handles the request, and its response is lost. */
export function loseResponse(send: () => Promise<Response>): Promise<Response> {
  return send()
    .then(response => response.text())
    .then(failRequest);
}

export function buildList<Item>(
  length: number,
  build: (index: number) => Item,
): Item[] {
  return Array.from({ length }, (_, index) => build(index));
}

/** A device with the default project in its queue, and an in-memory API on a fake clock. */
export async function openInMemoryDevice() {
  const clock = createFakeClock();
  const api = new InMemoryApi(clock);
  const credentials = api.createSession('mei@example.com');
  const openDevice = () =>
    TestDevice.open(createInMemoryBackend(api), credentials);
  const device = await openDevice();
  await device.create('project', buildProject());
  return { api, clock, device, openDevice, userId: credentials.user.id };
}
