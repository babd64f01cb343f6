import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useServices } from '@/components/hooks/useServices';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useGetProfileQuery } from '@/services/redux/queries';
import { SignatureCard } from './SignatureCard';

export function EngineerSignatureCard(): ReactElement {
  const navigation = useAppNavigation();
  const { signatures } = useServices();
  const documentId = useDocument(({ id }) => id);
  const engineer = useGetProfileQuery().data?.engineer;
  const signAction = useAsyncAction(() => signatures.applySavedSignature(documentId));
  const openPad = (): void => navigation.navigate('Signature', { role: 'engineer' });

  return (
    <SignatureCard role="engineer" defaultName={engineer?.name} onSignAgain={openPad}>
      {engineer?.savedSignature && (
        <Button isCompact icon="check" label="Use my saved signature" onPress={signAction.run} />
      )}
      <Button isCompact variant="tonal" icon="draw" label="Sign as engineer" onPress={openPad} />
    </SignatureCard>
  );
}
