import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { DetailRow } from '@/components/common/DetailRow';
import { ProgressView } from '@/components/common/ProgressView';
import { Sheet } from '@/components/common/Sheet';
import { useServices } from '@/components/hooks/useServices';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { OverallResultBanner } from '@/components/pages/ventilation/OverallResultBanner';
import { listMissingRequirements } from '@/domain/document/issueRequirements';
import { formatAddress } from '@/domain/format/address';
import { formatCount } from '@/domain/format/text';
import { describeError, SubscriptionRequiredError } from '@/services/errors';
import { CalibrationWarnings } from './CalibrationWarnings';
import { RequirementsSheet } from './RequirementsSheet';
import { useDocument } from './useDocument';

/** Lists what blocks issuing the open draft or, when nothing does, confirms and issues it. */
export function IssueSheet({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useAppNavigation();
  const { issue } = useServices();
  const document = useDocument((openDocument) => openDocument);
  const [progress, setProgress] = useState<{ label: string; fraction: number } | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const missingNames = listMissingRequirements(document);

  async function issueDocument(): Promise<void> {
    setErrorMessage(null);
    setProgress({ label: 'Saving', fraction: 0 });
    try {
      await issue.issueDocument(document.id, setProgress);
      onClose();
      navigation.navigate('Issued', { documentId: document.id });
    } catch (error) {
      setProgress(null);
      if (error instanceof SubscriptionRequiredError) {
        onClose();
        navigation.navigate('Subscription');
      } else {
        setErrorMessage(describeError(error));
      }
    }
  }

  if (missingNames.length > 0) {
    return (
      <RequirementsSheet
        title={`${formatCount(missingNames.length, 'thing')} before you can issue`}
        requirementNames={missingNames}
        onClose={onClose}
      >
        <CalibrationWarnings />
      </RequirementsSheet>
    );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`Issue ${document.reference}?`}
      isDismissible={progress === null}
      footer={
        <Button label={errorMessage === null ? 'Issue now' : 'Try again'} onPress={issueDocument} />
      }
    >
      <DetailRow label="Property" value={formatAddress(document)} />
      <DetailRow label="Customer" value={document.customerName} />
      {document.type === 'ventCert' && <OverallResultBanner />}
      <AppText variant="detail" color="textSecondary">
        This makes the final PDF and locks the document. You can revise it later.
      </AppText>
      <CalibrationWarnings />
      {errorMessage !== null && (
        <Banner tone="error" title="Not issued. Your draft has been kept." detail={errorMessage} />
      )}
      {progress && <ProgressView label={progress.label} progress={progress.fraction} />}
    </Sheet>
  );
}
