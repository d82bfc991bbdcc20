/** The production build writes this list of its assets. */
const ASSET_LIST_URL = '/assetList.json';

/** Stores the web client in the browser, so that it opens and plays without the server. */
export async function keepClientOffline(): Promise<void> {
  const response = await fetch(ASSET_LIST_URL);
  const paths: string[] = ['/', ...(await response.json())];
  const cache = await caches.open('client');
  await cache.addAll(paths);
  for (const request of await cache.keys()) {
    if (!paths.includes(new URL(request.url).pathname)) {
      await cache.delete(request);
    }
  }
  await navigator.serviceWorker.register('/offlineWorker.js');
}
