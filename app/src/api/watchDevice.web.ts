import { onlineManager } from '@tanstack/react-query';

/** The query cache hears the browser's events itself, but assumes that it starts online. */
export function watchDevice(): void {
  onlineManager.setOnline(navigator.onLine);
}
