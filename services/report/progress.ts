export interface Progress {
  /** The current step, in the user's words. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export type ProgressListener = (progress: Progress) => void;
