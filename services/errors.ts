/** A failure with a known cause. `message` is for developers and `userMessage` for the screen. */
export class AppError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.userMessage = userMessage;
  }
}

/** Thrown by an operation that needs a running trial or a subscription. */
export class SubscriptionRequiredError extends AppError {
  constructor() {
    super(
      'The trial has expired and no entitlement is active.',
      'Subscribe to create and issue documents.',
    );
  }
}

// SQLite, POSIX, Android and iOS each report a full disk in their own words and with no shared code.
const DISK_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space/i;

function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(getRootCause(error)));
}

function getRootCause(error: unknown): unknown {
  const cause = (error as Error | null | undefined)?.cause;
  return cause ? getRootCause(cause) : error;
}

/** Returns the cause of `error` in the user's words. */
export function describeError(error: unknown): string {
  if (isDiskFullError(error)) {
    return 'Your phone’s storage is full. Free up some space and try again.';
  }
  if (error instanceof AppError) return error.userMessage;
  const detail = String(getRootCause(error))
    .replace(/^\w*Error: /, '')
    .split('\n')[0];
  return `Something went wrong: ${detail.slice(0, 160)}`;
}
