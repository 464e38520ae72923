import { matchesApi } from '@squash/core/matches/api';
import { useEffect } from 'react';
import { callApi, type CallInput } from '../../api/client';
import { credentials } from '../../api/credentials';
import { isOnline, onOnlineChange } from '../../api/online';
import { refreshQueries } from '../../api/queryClient';
import { useStore } from '../../api/store';
import { useRecentOpponents } from '../matches';
import { clearDelivered, uploadAutomatically } from './automaticUploads';
import { matchStore, uploadQueue } from './phone';
import type { Transport } from './uploadSteps';

const transportFor =
  (token: string): Transport =>
  async (endpoint, input) => {
    const reply = await callApi(endpoint, input as CallInput<typeof endpoint>, { token });
    // A result changes history, ratings, draws and tables, wherever they are on screen.
    if (endpoint.path === matchesApi.finalise.path) void refreshQueries();
    return reply;
  };

function connectQueue(): void {
  const session = isOnline() ? credentials.get() : null;
  uploadQueue.connect(session && { userId: session.userId, send: transportFor(session.token) });
}

/** Used once at the root, so that matches upload whichever screen is open. */
export function useMatchUploads(): void {
  const userId = useStore(credentials)?.userId ?? null;
  // Fetched now, to be on the phone when the signal is gone.
  useRecentOpponents();

  useEffect(() => {
    connectQueue();
    const stops = [
      credentials.subscribe(connectQueue),
      onOnlineChange(connectQueue),
      uploadAutomatically(matchStore, uploadQueue),
      () => uploadQueue.connect(null),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  useEffect(() => {
    void clearDelivered(matchStore, userId);
  }, [userId]);
}
