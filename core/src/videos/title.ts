import { MAX_TITLE_LENGTH } from './api';

/** A title that YouTube accepts, for a video that was given none. */
export const titleFromFileName = (fileName: string): string =>
  fileName
    .replace(/\.\w{1,5}$/, '')
    .replace(/[\s_<>]+/g, ' ')
    .slice(0, MAX_TITLE_LENGTH)
    .trim() || 'Squash match';
