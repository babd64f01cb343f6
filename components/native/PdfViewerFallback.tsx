import { File } from 'expo-file-system';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ErrorState } from '@/components/common/ErrorState';
import { ScrollContent } from '@/components/layout/ScrollContent';

export function PdfViewerFallback({
  uri,
  onRetry,
}: {
  uri: string;
  onRetry(): void;
}): ReactElement {
  return (
    <ScrollContent>
      <ErrorState
        title="The PDF can’t be shown here"
        message="You can still share it, or open it in your device’s own viewer."
        onRetry={onRetry}
      >
        <Button
          variant="text"
          label="Open PDF"
          onPress={() => new File(uri).preview({ mimeType: 'application/pdf' })}
        />
      </ErrorState>
    </ScrollContent>
  );
}
