import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/layout/Header';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useIsReadOnly } from '@/components/pages/editor/useDocument';

interface CanvasHeaderProps {
  title: string;
  subtitle: string;
  /** Without it, Save only returns, because each change has been written already. */
  onSave?(): void;
}

export function CanvasHeader({ title, subtitle, onSave }: CanvasHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const goBack = (): void => navigation.goBack();

  return (
    <Header
      title={title}
      subtitle={subtitle}
      onBack={goBack}
      action={
        !isReadOnly && <Button isSubmit label="Save" variant="text" onPress={onSave ?? goBack} />
      }
    />
  );
}
