import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useServices } from '@/components/hooks/useServices';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useGetProfileQuery } from '@/services/redux/queries';
import { SignatureActions } from './SignatureActions';
import { SignatureDrawing } from './SignatureDrawing';

export function SavedSignatureCard(): ReactElement {
  const navigation = useAppNavigation();
  const { signatures } = useServices();
  const savedSignature = useGetProfileQuery().data?.engineer.savedSignature;
  const openPad = (): void => navigation.navigate('SavedSignature');

  return (
    <Card title="Saved signature" subtitle="Sign your documents with one tap.">
      {savedSignature ? (
        <>
          <SignatureDrawing
            strokes={savedSignature.strokes}
            accessibilityLabel="Your saved signature"
          />
          <SignatureActions
            name="saved signature"
            removalMessage="Documents that you have already signed keep their signature."
            onSignAgain={openPad}
            onRemove={signatures.deleteEngineerSignature}
          />
        </>
      ) : (
        <Button isCompact variant="tonal" icon="draw" label="Add signature" onPress={openPad} />
      )}
    </Card>
  );
}
