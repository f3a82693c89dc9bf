declare const stopApiServer: () => Promise<void>;

export default async function stopServerProject() {
  await stopApiServer();
}
