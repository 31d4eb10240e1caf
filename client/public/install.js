// Installs the service worker. A new release waits until a page loads with no other tab open:
// taking over sooner would delete scripts that an open tab has yet to ask for.
(async () => {
  const { serviceWorker, locks } = navigator;
  // Both need HTTPS or localhost.
  if (!serviceWorker || !locks) return;

  const TAB_LOCK = 'salver.tab';
  const { held } = await locks.query();
  const alone = !held.some(({ name }) => name === TAB_LOCK);
  locks.request(TAB_LOCK, { mode: 'shared' }, () => new Promise(() => {}));

  const installed = await serviceWorker.getRegistration();
  if (installed?.waiting && alone) {
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    installed.waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  // If this fails the app still works online, and the next visit tries again.
  await serviceWorker.register('/sw.js').catch(() => {});
})();
