import { useEffect, useState } from 'react';
import { describeError } from '@/services/errors';
import type { Progress, ProgressListener } from '@/services/report/progress';

type PdfState =
  /** `progress` stays null for a PDF that needs no printing. */
  | { status: 'loading'; progress: Progress | null }
  | { status: 'ready'; uri: string }
  | { status: 'failed'; message: string };

export interface PdfRequest {
  state: PdfState;
  retryRequest(): void;
}

const INITIAL_STATE: PdfState = { status: 'loading', progress: null };

/** Calls `preparePdf` on mount, on a retry and when its identity changes. */
export function usePdf(preparePdf: (onProgress: ProgressListener) => Promise<string>): PdfRequest {
  const [state, setState] = useState<PdfState>(INITIAL_STATE);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    function updateState(nextState: PdfState): void {
      if (isCurrent) setState(nextState);
    }
    preparePdf((progress) => updateState({ status: 'loading', progress })).then(
      (uri) => updateState({ status: 'ready', uri }),
      (error: unknown) => updateState({ status: 'failed', message: describeError(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [preparePdf, retryCount]);

  function retryRequest(): void {
    setState(INITIAL_STATE);
    setRetryCount(retryCount + 1);
  }

  return { state, retryRequest };
}
