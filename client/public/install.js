// Registers the service worker and keeps it up to date. A new release is activated only on a page
// load with no other tab open, because activation deletes scripts that an open tab may still load.
(async () => {
  const { serviceWorker, locks } = navigator;
  // Both APIs require HTTPS or localhost.
  if (!serviceWorker || !locks) return;

  const TAB_LOCK = 'salver.tab';
  const UPDATE_INTERVAL_MS = 60 * 60 * 1000;

  // Each tab holds the shared lock until it closes.
  await new Promise((onAcquired) => {
    locks.request(TAB_LOCK, { mode: 'shared' }, () => new Promise(() => onAcquired()));
  });

  // If registration fails the app still works online, and the next page load retries.
  const registration = await serviceWorker.register('/sw.js').catch(() => undefined);
  if (!registration) return;

  async function canActivateRelease() {
    const { held } = await locks.query();
    const tabCount = held.filter(({ name }) => name === TAB_LOCK).length;
    return Boolean(registration.waiting && serviceWorker.controller) && tabCount === 1;
  }

  async function announceRelease() {
    if (await canActivateRelease()) dispatchEvent(new Event('salver.releaseReady'));
  }

  async function checkForRelease() {
    if (document.hidden) return;
    await registration.update().catch(() => undefined);
    await announceRelease();
  }

  if (await canActivateRelease()) {
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
    return;
  }

  const watchInstallation = () =>
    registration.installing?.addEventListener('statechange', announceRelease);
  watchInstallation();
  registration.addEventListener('updatefound', watchInstallation);
  document.addEventListener('visibilitychange', checkForRelease);
  setInterval(checkForRelease, UPDATE_INTERVAL_MS);
})();
