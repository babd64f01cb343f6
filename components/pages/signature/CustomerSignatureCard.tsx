import { without } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { RequirementsSheet } from '@/components/pages/editor/RequirementsSheet';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { listMissingRequirements, type RequirementName } from '@/domain/document/issueRequirements';
import { formatCount } from '@/domain/format/text';
import { SignatureCard } from './SignatureCard';

export function CustomerSignatureCard(): ReactElement {
  const navigation = useAppNavigation();
  const customerName = useDocument((document) => document.customerName);
  const { getDocument } = useDocumentActions();
  const [missingNames, setMissingNames] = useState<RequirementName[]>([]);
  // Every other requirement can still be met after the signature has locked the document.
  const isRoomMissing = missingNames.includes('room');

  function openPad(): void {
    setMissingNames([]);
    navigation.navigate('Signature', { role: 'customer' });
  }

  function requestSignature(): void {
    const names = without(listMissingRequirements(getDocument()), 'customerSignature');
    if (names.length === 0) openPad();
    else setMissingNames(names);
  }

  return (
    <>
      <SignatureCard role="customer" defaultName={customerName} onSignAgain={requestSignature}>
        <AppText variant="detail" color="textSecondary">
          They see only a summary and your terms. Their signature locks the document.
        </AppText>
        <Button
          isCompact
          variant="tonal"
          icon="draw"
          label="Ask customer to sign"
          onPress={requestSignature}
        />
      </SignatureCard>
      {missingNames.length > 0 && (
        <RequirementsSheet
          title={`${formatCount(missingNames.length, 'other thing')} still needed`}
          requirementNames={missingNames}
          onClose={() => setMissingNames([])}
          secondaryAction={
            isRoomMissing ? undefined : { label: 'Let the customer sign first', onPress: openPad }
          }
        >
          {isRoomMissing && (
            <Banner
              tone="warning"
              title="Add a room before the customer signs, because their signature locks the rooms."
            />
          )}
        </RequirementsSheet>
      )}
    </>
  );
}
