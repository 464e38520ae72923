import { randomBytes } from 'node:crypto';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { recordAttempt } from './attempts';
import type { SpooledFile } from './spool';
import type { VideoRow } from './tables';
import { clientFor, forgetYoutubeAccount } from './youtube/account';
import { isConsentLost, isPassing, YoutubeRefusal } from './youtube/faults';
import { uploadResumably } from './youtube/resumableUpload';
import { seal, unseal } from './youtube/sealing';
import { requireYoutube, uploadMode } from './youtube/settings';

export type Relay = (
  video: VideoRow,
  file: SpooledFile,
) => Promise<Pick<VideoRow, 'youtubeId' | 'local' | 'keptPrivate'>>;

const localRelay: Relay = async () => ({
  youtubeId: `local-${randomBytes(6).toString('hex')}`,
  local: true,
  keptPrivate: false,
});

async function youtubeRelay(context: Context, ownerId: string): Promise<Relay> {
  const settings = requireYoutube(context);
  const client = await clientFor(context, ownerId);

  async function learnFrom({ fault, statusCode }: YoutubeRefusal, video: VideoRow): Promise<void> {
    context.log.warn(fault, 'YouTube upload failed');
    if (isConsentLost(fault)) await forgetYoutubeAccount(context, ownerId);
    // Unless time cures the fault, the same address would fail every retry too.
    else if (!isPassing(fault) && statusCode !== 429) {
      await recordAttempt(context, video, { sealedUploadUrl: null });
    }
  }

  return async (video, file) => {
    const earlier = video.fileHash === file.hash ? video.sealedUploadUrl : null;
    try {
      const { id, status } = await uploadResumably({
        client,
        file,
        serviceUrl: settings.YOUTUBE_UPLOAD_URL,
        title: video.title,
        earlierUrl: earlier && unseal(settings, ownerId, earlier),
        async beforeRequest(url) {
          const sealedUploadUrl = url && seal(settings, ownerId, url);
          await recordAttempt(context, video, { sealedUploadUrl, fileHash: file.hash });
        },
      });
      if (!id) throw new Refusal(502, 'YouTube did not confirm the upload. Try again.');
      return { youtubeId: id, local: false, keptPrivate: status?.privacyStatus === 'private' };
    } catch (error) {
      if (error instanceof YoutubeRefusal) await learnFrom(error, video);
      throw error;
    }
  };
}

/** Refuses if uploads are off, or the person has not connected YouTube. */
export const relayFor = async (context: Context, ownerId: string): Promise<Relay> =>
  uploadMode(context) === 'local' ? localRelay : youtubeRelay(context, ownerId);
