import { localApi } from '@squash/core/draws/localApi';
import { organiserApi } from '@squash/core/draws/organiserApi';
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiMutation,
  type ApiPages,
  type ApiQuery,
} from '../api/hooks';

type Organiser<Name extends keyof typeof organiserApi> = ApiMutation<(typeof organiserApi)[Name]>;
type Local<Name extends keyof typeof localApi> = ApiMutation<(typeof localApi)[Name]>;

export const useReschedule = (): Organiser<'reschedule'> => useApiMutation(organiserApi.reschedule);
export const useEnterResult = (): Organiser<'enterResult'> =>
  useApiMutation(organiserApi.enterResult);
export const useClearResult = (): Organiser<'clearResult'> =>
  useApiMutation(organiserApi.clearResult);
export const useMakeDraw = (): Organiser<'makeDraw'> => useApiMutation(organiserApi.makeDraw);
export const useRemoveDraw = (): Organiser<'removeDraw'> => useApiMutation(organiserApi.removeDraw);
export const useSeedEntry = (): Organiser<'seed'> => useApiMutation(organiserApi.seed);
export const useRemoveEntry = (): Organiser<'removeEntry'> =>
  useApiMutation(organiserApi.removeEntry);
export const useNameReferee = (): Organiser<'nameReferee'> =>
  useApiMutation(organiserApi.nameReferee);
export const useDropReferee = (): Organiser<'dropReferee'> =>
  useApiMutation(organiserApi.dropReferee);

export const useReferees = (id: string): ApiQuery<typeof organiserApi.referees> =>
  useApiQuery(organiserApi.referees, { params: { id } });

export const useOwnLocalTournaments = (): ApiPages<typeof localApi.own> =>
  useApiPages(localApi.own, { query: {} });
export const useCreateLocalTournament = (): Local<'create'> => useApiMutation(localApi.create);
export const useEditLocalTournament = (): Local<'edit'> => useApiMutation(localApi.edit);
export const useInvite = (): Local<'invite'> => useApiMutation(localApi.invite);
export const useAnswerInvitation = (): Local<'answer'> => useApiMutation(localApi.answer);
