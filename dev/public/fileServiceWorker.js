// Serves the browser file store at its URIs, so that an image can load a stored file.
self.addEventListener('fetch', (event) => {
  if (!new URL(event.request.url).pathname.startsWith('/files/')) return;
  event.respondWith(caches.match(event.request).then((response) => response ?? Response.error()));
});

// A first load and a hard reload both leave the page uncontrolled, so the page asks to be claimed.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
