import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const isOnline = (): boolean => onlineManager.isOnline();

export const onOnlineChange = (listener: (online: boolean) => void): (() => void) =>
  onlineManager.subscribe(listener);

export const useOnline = (): boolean => useSyncExternalStore(onOnlineChange, isOnline);
