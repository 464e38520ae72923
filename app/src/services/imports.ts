import { importsApi, type ImportOptions, type ImportReport } from '@squash/core/imports/api';
import type { ImportKind } from '@squash/core/imports/kinds';
import { tournamentsApi } from '@squash/core/tournaments/api';
import { FIRST_YEAR } from '@squash/core/tournaments/tournament';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import { callApi } from '../api/client';
import type { LocalFile } from '../api/filePart';
import { useApiQuery, type ApiQuery } from '../api/hooks';
import { refreshQueries } from '../api/queryClient';
import { createStore } from '../api/store';

export interface ImportRequest {
  kind: ImportKind;
  file: LocalFile;
  options: Omit<ImportOptions, 'commit'>;
}

export interface ReviewedImport {
  request: ImportRequest;
  report: ImportReport;
}

const CHOICES_SHOWN = 50;

/** Handed from the form to the report. A file cannot travel in an address. */
export const importInReview = createStore<ReviewedImport | null>(null);

export const useImportKinds = (): ApiQuery<typeof importsApi.kinds> =>
  useApiQuery(importsApi.kinds, {});

async function sendImport(request: ImportRequest, commit: boolean): Promise<ReviewedImport> {
  const { kind, file, options } = request;
  const query = { ...options, commit };
  try {
    return { request, report: await callApi(importsApi.run(kind), { query, file }) };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // A browser will not read a file again once it has been saved over.
    throw new ApiError(400, 'The file has changed since you chose it. Choose it again.');
  }
}

export async function previewImport(request: ImportRequest): Promise<void> {
  importInReview.set(await sendImport(request, false));
}

export const useCommitImport = (): UseMutationResult<ReviewedImport, ApiError, ImportRequest> =>
  useMutation({
    mutationFn: (request) => sendImport(request, true),
    onSuccess(committed) {
      if (importInReview.get()?.request === committed.request) importInReview.set(committed);
      void refreshQueries();
    },
  });

/** The coming tournaments or, once a name is typed, those of any year that match it. */
export const useTournamentChoices = (q: string): ApiQuery<typeof tournamentsApi.list> =>
  useApiQuery(
    tournamentsApi.list,
    { query: { ...(q && { q, from: `${FIRST_YEAR}-01-01` }), limit: CHOICES_SHOWN } },
    { keepPrevious: true },
  );

export const useChosenTournament = (id: string): ApiQuery<typeof tournamentsApi.detail> =>
  useApiQuery(tournamentsApi.detail, { params: { id } }, { enabled: id !== '' });
