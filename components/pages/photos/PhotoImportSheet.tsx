import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { ErrorState } from '@/components/common/ErrorState';
import { ProgressView } from '@/components/common/ProgressView';
import { Sheet } from '@/components/common/Sheet';
import type { PhotoImportState } from './usePhotoImport';

/**
 * Covers the editor, so that a document cannot be signed or issued with photos still to come. It is
 * not dismissible, because a stray tap would discard the only copy of a photo that failed.
 */
export function PhotoImportSheet({ state }: { state: PhotoImportState }): ReactElement {
  return (
    <Sheet
      isOpen={state.status !== 'idle'}
      isDismissible={false}
      onClose={noop}
      title="Adding photos"
      footer={
        state.status === 'failed' && (
          <Columns>
            <Button label="Skip" variant="tonal" onPress={state.resetState} />
            <Button label="Try again" onPress={state.retryImport} />
          </Columns>
        )
      }
    >
      {state.status === 'importing' && (
        <ProgressView
          label={`Photo ${state.index + 1} of ${state.imageCount}`}
          progress={(state.index + 0.5) / state.imageCount}
        />
      )}
      {state.status === 'failed' && (
        <ErrorState isCompact title={state.title} message={state.message} />
      )}
    </Sheet>
  );
}
