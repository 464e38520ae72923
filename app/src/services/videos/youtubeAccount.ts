import { videosApi } from '@squash/core/videos/api';
import { useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from '../../api/hooks';

type Api = typeof videosApi;

const refresh = [videosApi.access];

/** Kept on the device, so that a match can be filmed where there is no signal. */
export const useYoutubeAccess = (): ApiQuery<Api['access']> =>
  useApiQuery(videosApi.access, {}, { persist: true });

export const useConsentPage = (): ApiMutation<Api['askConsent']> =>
  useApiMutation(videosApi.askConsent, { refresh: [] });
export const useConnectYoutube = (): ApiMutation<Api['connect']> =>
  useApiMutation(videosApi.connect, { refresh });
export const useDisconnectYoutube = (): ApiMutation<Api['disconnect']> =>
  useApiMutation(videosApi.disconnect, { refresh });
