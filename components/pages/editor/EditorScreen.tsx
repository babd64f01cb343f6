import { useState, type ReactElement } from 'react';
import { ErrorState } from '@/components/common/ErrorState';
import { InvalidTextCountContext } from '@/components/common/invalidText';
import { LoadingState } from '@/components/common/LoadingState';
import { UnsavedChangesGuard } from '@/components/common/UnsavedChangesGuard';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { PendingScanRecovery } from '@/components/pages/scan/PendingScanRecovery';
import { EditorActionBar } from './EditorActionBar';
import { EditorHeader } from './EditorHeader';
import { EditorTabs } from './EditorTabs';
import { LockBanner } from './LockBanner';
import { SaveErrorBanner } from './SaveErrorBanner';
import { useOpenDocument } from './useOpenDocument';

export function EditorScreen({ documentId }: { documentId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { isOpen, errorMessage, retryOpen } = useOpenDocument(documentId);
  const [invalidTextCount, setInvalidTextCount] = useState(0);

  if (!isOpen) {
    return (
      <Screen header={<Header onBack={navigation.goBack} />}>
        {errorMessage === null ? (
          <LoadingState message="Opening document" />
        ) : (
          <ErrorState
            title="This document couldn’t be opened"
            message={errorMessage}
            onRetry={retryOpen}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={<EditorHeader />} footer={<EditorActionBar />}>
      <SaveErrorBanner />
      <LockBanner />
      <InvalidTextCountContext value={setInvalidTextCount}>
        <EditorTabs />
      </InvalidTextCountContext>
      <UnsavedChangesGuard hasUnsavedChanges={invalidTextCount > 0} />
      <PendingScanRecovery />
    </Screen>
  );
}
