/* eslint-env serviceworker */
// Responds with the files that keepClientOffline stored, but only when the server is unreachable.

self.addEventListener('activate', event => event.waitUntil(clients.claim()));

self.addEventListener('fetch', event => {
  const { request } = event;
  const isPage = request.mode === 'navigate';
  if (isPage || request.url.startsWith(`${location.origin}/assets/`)) {
    event.respondWith(
      fetch(request).catch(() =>
        caches.match(isPage ? '/' : request, { ignoreVary: true }),
      ),
    );
  }
});
