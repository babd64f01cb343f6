/** Resolves once the service worker answers this page's requests for stored files. */
export async function startFileServiceWorker(): Promise<void> {
  if (!isSecureContext) {
    throw new Error(`Browser storage is unavailable at origin ${location.origin}. Use localhost.`);
  }
  const { serviceWorker } = navigator;
  await serviceWorker.register('/fileServiceWorker.js');
  const { active } = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    active?.postMessage('claim');
  });
}
