// Keeps the app's own files, so that it opens with no signal. It never touches the API.
// The build fills in the release, so each release is a new worker with a cache of its own.
const release = { name: 'development', files: [] };

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(release.name)
      .then((cache) => cache.addAll(release.files))
      .then(() => self.skipWaiting()),
  );
});

async function dropOlderReleases() {
  for (const name of await caches.keys()) if (name !== release.name) await caches.delete(name);
  await self.clients.claim();
}

self.addEventListener('activate', (event) => event.waitUntil(dropOlderReleases()));

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || /^\/api(\/|$)/.test(pathname)) return;
  const path = event.request.mode === 'navigate' && !pathname.includes('.') ? '/index.html' : pathname;
  if (!release.files.includes(path)) return;
  event.respondWith(
    caches.match(path, { cacheName: release.name, ignoreVary: true }).then((kept) => kept ?? fetch(event.request)),
  );
});
