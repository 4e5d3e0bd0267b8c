// Shows the copy that a kiosk's page made of itself when the server cannot give the page.
const PATIENCE_MS = 8000;

async function pageFor(request) {
  const copy = await caches.match(request.url, { cacheName: 'kiosk' });
  if (!copy) return fetch(request);
  const timeUp = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const reply = await Promise.race([fetch(request), timeUp]).catch(() => null);
  return reply?.status < 500 ? reply : copy;
}

addEventListener('fetch', (event) => {
  const { mode, method } = event.request;
  if (mode === 'navigate' && method === 'GET') event.respondWith(pageFor(event.request));
});
