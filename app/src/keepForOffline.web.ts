/** Installs the service worker that lets the app reload with no network. It needs HTTPS or localhost. */
export function keepForOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/app/sw.js').catch(console.warn);
}
