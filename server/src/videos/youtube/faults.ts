import { Refusal } from '../../platform/refusal';

/** What is safe to log of an error from Google's library, which also carries the tokens. */
export interface Fault {
  /** Undefined when no reply came. */
  status: number | undefined;
  reason: string | undefined;
  retryAfter: string | undefined;
}

interface GoogleError {
  response?: {
    status: number;
    headers: Headers;
    /** OAuth gives `error` as a word, and the Data API as an object. */
    data?: { error?: string | { errors?: { reason?: string }[] } };
  };
}

/** A call to Google that failed, with a message for the person who is uploading. */
export class YoutubeRefusal extends Refusal {
  constructor(readonly fault: Fault) {
    super(...explain(fault));
  }
}

const TRY_TOMORROW = 'Your video is kept: try again tomorrow.';
const APP_QUOTA = `YouTube has taken all the uploads that it allows this app today. ${TRY_TOMORROW}`;
const CONSENT_LOST =
  'YouTube no longer allows this app to upload. Connect YouTube again, then retry.';
const BUSY = 'YouTube is busy. Try again in a few minutes.';

const BY_REASON: Record<string, [status: number, message: string]> = {
  quotaExceeded: [429, APP_QUOTA],
  dailyLimitExceeded: [429, APP_QUOTA],
  rateLimitExceeded: [429, BUSY],
  uploadLimitExceeded: [429, `Your channel has reached YouTube’s daily limit. ${TRY_TOMORROW}`],
  invalid_grant: [403, CONSENT_LOST],
  insufficientPermissions: [403, CONSENT_LOST],
  youtubeSignupRequired: [403, 'Your Google account has no YouTube channel. Make one, then retry.'],
  invalidTitle: [400, 'YouTube did not accept the title.'],
};

export const isPassing = ({ status }: Fault): boolean =>
  status === undefined || [500, 502, 503, 504].includes(status);

export const isConsentLost = (fault: Fault): boolean => explain(fault)[1] === CONSENT_LOST;

function explain(fault: Fault): [status: number, message: string] {
  const known = BY_REASON[fault.reason ?? ''];
  if (known) return known;
  if (fault.status === 429) return [429, BUSY];
  if (isPassing(fault)) return [502, 'YouTube could not be reached. Try again in a few minutes.'];
  return [
    502,
    `YouTube refused (${fault.reason ?? fault.status}). If it does again, tell support.`,
  ];
}

export async function fromGoogle<Reply>(call: Promise<Reply>): Promise<Reply> {
  try {
    return await call;
  } catch (thrown) {
    const { response } = thrown as GoogleError;
    const error = response?.data?.error;
    throw new YoutubeRefusal({
      status: response?.status,
      reason: typeof error === 'string' ? error : error?.errors?.[0]?.reason,
      retryAfter: response?.headers.get('retry-after') ?? undefined,
    });
  }
}
