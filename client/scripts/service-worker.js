/* global clients */
// Keeps the browser app's own files, so that it opens without a signal. The API is outside its scope.

const { scope } = self.registration;
const SHELL = 'shell';
const MAP = 'map';
const PAGE = `${scope}index.html`;

/** Each file's address, and its key in the cache. The build fills in the list. Releases share the cache. */
const KEYS = new Map(
  self.__WB_MANIFEST.map(({ url, revision }) => [new URL(url, scope).href, new URL(`${url}?${revision}`, scope).href]),
);

const held = (cacheName, key) => caches.match(key, { cacheName, ignoreVary: true });

/** One file at a time, which leaves room on a weak link. After a failure, the next try goes on from there. */
async function install() {
  const cache = await caches.open(SHELL);
  for (const [address, key] of KEYS) {
    if (await held(SHELL, key)) continue;
    const answer = await fetch(address, { priority: 'low' });
    if (!answer.ok) throw new Error(`${address} was answered with ${answer.status}`);
    await cache.put(key, answer);
  }
  await self.skipWaiting();
}

/** An open page of an earlier release may still ask for its files, so they go only when no other page is open. */
async function dropEarlierReleases(newPageId) {
  await clients.get(newPageId);
  const cache = await caches.open(SHELL);
  const [kept, pages] = [await cache.keys(), await clients.matchAll()];
  const { installing, waiting } = self.registration;
  if (installing || waiting || pages.some(({ id }) => id !== newPageId)) return;
  const current = new Set(KEYS.values());
  for (const request of kept) if (!current.has(request.url)) await cache.delete(request);
}

async function mapFile(event) {
  const { request } = event;
  try {
    const answer = await fetch(request);
    const copy = answer.clone();
    if (answer.status === 200) event.waitUntil(caches.open(MAP).then((cache) => cache.put(request, copy)));
    return answer;
  } catch {
    return (await held(MAP, request)) ?? Response.error();
  }
}

async function shellFile(address, request) {
  const found = KEYS.has(address)
    ? held(SHELL, KEYS.get(address))
    : caches.match(address, { cacheName: SHELL, ignoreSearch: true, ignoreVary: true });
  return (await found) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(clients.claim()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET' || !request.url.startsWith(scope)) return;
  if (request.mode === 'navigate') {
    event.respondWith(shellFile(PAGE, request));
    event.waitUntil(dropEarlierReleases(event.resultingClientId));
  } else if (/^(basemap\/)?\w+\.json$/.test(request.url.slice(scope.length))) {
    // Only the files that every map loads. The tiles of small towns would tell where a driver has looked.
    event.respondWith(mapFile(event));
  } else event.respondWith(shellFile(request.url, request));
});
