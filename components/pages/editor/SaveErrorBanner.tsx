import { useEffect, type ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { showToast } from '@/components/common/showToast';
import { useServices } from '@/components/hooks/useServices';
import type { RootState } from '@/services/redux/store';
import { EditorBanner } from './EditorBanner';

export function SaveErrorBanner(): ReactElement | null {
  const { editorSession } = useServices();
  const saveError = useSelector(({ editor }: RootState) => editor.saveError);

  // The toast reaches a user whose view of this banner is covered by a sheet or another screen.
  useEffect(() => {
    if (saveError !== null) showToast({ message: `Not saved. ${saveError}`, tone: 'error' });
  }, [saveError]);

  if (saveError === null) return null;
  return (
    <EditorBanner
      tone="error"
      title="Your changes aren’t saved yet"
      detail={saveError}
      action={{ label: 'Retry', onPress: editorSession.saveOpenDocument }}
    />
  );
}
