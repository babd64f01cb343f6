import type { ReactElement } from 'react';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { useNativeViews } from '@/components/hooks/useNativeViews';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { PdfProgress } from './PdfProgress';
import type { PdfRequest } from './usePdf';

export function PdfPane({ state, retryRequest }: PdfRequest): ReactElement {
  const { PdfViewer } = useNativeViews();

  switch (state.status) {
    case 'ready':
      return <PdfViewer key={state.uri} uri={state.uri} />;
    case 'loading':
      return (
        <ScrollContent>
          {state.progress ? <PdfProgress {...state.progress} /> : <LoadingState />}
        </ScrollContent>
      );
    case 'failed':
      return (
        <ScrollContent>
          <ErrorState
            title="Couldn’t show the PDF"
            message={state.message}
            onRetry={retryRequest}
          />
        </ScrollContent>
      );
  }
}
