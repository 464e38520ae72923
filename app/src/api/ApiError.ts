/** A failed call, with a message that is fit to show. */
export class ApiError extends Error {
  /** The HTTP status, or null when no reply came. */
  readonly status: number | null;

  constructor(status: number | null, message: string) {
    super(message);
    this.status = status;
  }

  /** Whether the same call may work later, unlike one that the server refused. */
  get retryable(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.';
