import { liveApi } from '@squash/core/live/api';
import { useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from '../api/hooks';

type Api = typeof liveApi;

export const useLiveSetUp = (id: string): ApiQuery<Api['setUp']> =>
  useApiQuery(liveApi.setUp, { params: { id } });

export const useRotateSecret = (): ApiMutation<Api['rotateSecret']> =>
  useApiMutation(liveApi.rotateSecret);

export const useSetStream = (): ApiMutation<Api['setStream']> => useApiMutation(liveApi.setStream);
