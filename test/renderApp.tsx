import { randomUUID } from 'node:crypto';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeAppLifecycle } from './fakes/fakeAppLifecycle';
import { createFakeClock } from './fakes/fakeClock';
import { createFakeConnectivity } from './fakes/fakeConnectivity';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { createFakeEventStream } from './fakes/fakeEventStream';
import { createFakeFileStore, createFakeFileTransfer } from './fakes/fakeFiles';
import { createFakeKeyValueStore } from './fakes/fakeKeyValueStore';
import { createFakePasskeys } from './fakes/fakePasskeys';
import { createFakePermissions } from './fakes/fakePermissions';
import { createFakePhotoPicker } from './fakes/fakePhotoPicker';
import { createFakeShareSheet } from './fakes/fakeShareSheet';
import { createFakeTokenStore } from './fakes/fakeTokenStore';
import { API_BASE_URL, InMemoryApi } from './inMemoryApi/InMemoryApi';
import { storeSession } from './storeSession';
import { App } from '../src/app/App';
import type { ProjectTabRoutes } from '../src/shared/ui/routes';

export const USER_EMAIL = 'mei@example.com';

type Records = Parameters<InMemoryApi['insertRecords']>[1];

function createFakeServices(
  api: InMemoryApi,
  clock: ReturnType<typeof createFakeClock>,
) {
  const fileStore = createFakeFileStore();
  return {
    apiBaseUrl: API_BASE_URL,
    appVersion: '1.0.0',
    appLifecycle: createFakeAppLifecycle(),
    clock,
    connectivity: createFakeConnectivity(),
    createId: randomUUID,
    DatePicker: FakeDatePicker,
    eventStream: createFakeEventStream(),
    fetch: api.fetch,
    fileStore,
    fileTransfer: createFakeFileTransfer(fileStore, api.fetch),
    keyValueStore: createFakeKeyValueStore(),
    passkeys: createFakePasskeys(),
    permissions: createFakePermissions(),
    photoPicker: createFakePhotoPicker(),
    shareSheet: createFakeShareSheet(fileStore),
    tokenStore: createFakeTokenStore(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export interface RenderOptions {
  /** The user's records, already on the server and, when signed in, on the device. */
  records?: Records;
  isSignedIn?: boolean;
  /** Runs before the app starts, to add API routes or configure fakes. */
  prepare?: (context: {
    api: InMemoryApi;
    services: FakeServices;
    userId: string;
  }) => void;
}

/** Renders the whole app on fakes and the in-memory API. Today is Monday 1 March 2027. */
export async function renderApp({
  records = {},
  isSignedIn = true,
  prepare,
}: RenderOptions = {}) {
  // The app syncs in the background, so its updates cannot all happen inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const clock = createFakeClock();
  const api = new InMemoryApi(clock);
  const services = createFakeServices(api, clock);
  const session = api.createSession(USER_EMAIL);
  const userId = session.user.id;
  api.insertRecords(userId, records);
  prepare?.({ api, services, userId });
  if (isSignedIn) {
    await storeSession(services, session);
  }
  render(<App services={services} />);

  return {
    api,
    services,
    userId,
    setOnline(isOnline: boolean) {
      api.isReachable = isOnline;
      services.connectivity.setOnline(isOnline);
    },
    /** Unmounts the app and starts it again on the same storage. */
    restartApp() {
      screen.unmount();
      render(<App services={services} />);
    },
  };
}

export async function openTab(name: keyof ProjectTabRoutes) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

/** Renders the app, then opens the first project of `records` at `tab`. */
export async function renderProject(
  tab: keyof ProjectTabRoutes,
  options: RenderOptions & { records: Records },
) {
  const app = await renderApp(options);
  fireEvent.press(await screen.findByText(options.records.project![0]!.name));
  await openTab(tab);
  return app;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
