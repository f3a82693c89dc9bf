import { startApiServer } from './apiServer';

export default async function startServerProject() {
  const { url, stop } = await startApiServer();
  process.env.TEST_API_URL = url;
  Object.assign(globalThis, { stopApiServer: stop });
}
