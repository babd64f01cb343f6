import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { showToast } from '@/components/common/showToast';
import { useServices } from '@/components/hooks/useServices';
import type { Services } from '@/services/createServices';
import { describeError } from '@/services/errors';
import type { RootState } from '@/services/redux/store';

interface OpenState {
  isOpen: boolean;
  errorMessage: string | null;
  retryOpen(): Promise<void>;
}

async function closeDocument(services: Services, documentId: string): Promise<void> {
  try {
    await services.editorSession.closeDocument(documentId);
    void services.sync.requestSync();
  } catch (error) {
    showToast({
      message: `Your changes aren’t saved yet. ${describeError(error)}`,
      tone: 'error',
      action: { label: 'Retry', onPress: () => closeDocument(services, documentId) },
    });
  }
}

/** Opens `documentId` in the editor session, and saves and closes it on unmount. */
export function useOpenDocument(documentId: string): OpenState {
  const services = useServices();
  const [hasLoaded, setHasLoaded] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isInStore = useSelector(({ editor }: RootState) => editor.document?.id === documentId);

  const openDocument = useCallback(
    () =>
      services.editorSession.openDocument(documentId).then(
        () => setHasLoaded(true),
        (error: unknown) => setErrorMessage(describeError(error)),
      ),
    [services, documentId],
  );

  useEffect(() => {
    void openDocument();
    return () => void closeDocument(services, documentId);
  }, [services, documentId, openDocument]);

  return { isOpen: hasLoaded && isInStore, errorMessage, retryOpen: openDocument };
}
