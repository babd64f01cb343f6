import { useMemo, useState, type ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { CheckboxRow } from '@/components/common/CheckboxRow';
import { TextField } from '@/components/common/TextField';
import { useServices } from '@/components/hooks/useServices';
import { useDocumentFields } from '@/components/pages/editor/useDocument';
import type { Engineer } from '@/domain/company/schema';
import { isBlank } from '@/domain/format/text';
import { SIGNATURE_ROLE_LABELS, type SignatureRole } from '@/domain/signatures/schema';
import type { TemplateText } from '@/domain/templates/schema';
import type { SignatureCapture } from '@/services/device/nativeViews';
import { SignaturePadScreen } from './SignaturePadScreen';
import { SignedConfirmation } from './SignedConfirmation';
import { SigningSummary } from './SigningSummary';

interface SignatureFormProps {
  role: SignatureRole;
  engineer: Engineer;
  template: TemplateText;
}

export function SignatureForm({ role, engineer, template }: SignatureFormProps): ReactElement {
  const { signatures } = useServices();
  const { id: documentId, customerName } = useDocumentFields('id', 'customerName');
  const isCustomer = role === 'customer';
  const defaultName = isCustomer ? customerName : engineer.name;
  const [signerName, setSignerName] = useState(defaultName);
  const [isSaveRequested, setIsSaveRequested] = useState(false);
  // A saved signature is applied under the profile's name, so a colleague's must not be saved.
  const canSave = !isCustomer && signerName.trim() === engineer.name;
  // Typing the name does not render the summary of a long document again.
  const summary = useMemo(() => <SigningSummary template={template} />, [template]);

  async function signDocument(capture: SignatureCapture): Promise<void> {
    await signatures.signDocument(documentId, { role, signerName, capture, template });
    if (canSave && isSaveRequested) await signatures.saveEngineerSignature(capture);
  }

  return (
    <SignaturePadScreen
      title={`${SIGNATURE_ROLE_LABELS[role]} signature`}
      caption={isCustomer ? 'Scroll to read the terms, then sign here' : 'Sign here'}
      hasTypedText={signerName !== defaultName}
      onAccept={signDocument}
      confirmation={isCustomer ? <SignedConfirmation engineerName={engineer.name} /> : undefined}
    >
      <Card>
        <TextField
          label="Your name"
          value={signerName}
          onChangeText={setSignerName}
          autoCapitalize="words"
          autoCorrect={false}
          error={isBlank(signerName) ? 'Enter the name of the person signing' : null}
        />
        {canSave && (
          <CheckboxRow
            label={
              engineer.savedSignature
                ? 'Replace my saved signature'
                : 'Save my signature for next time'
            }
            value={isSaveRequested}
            onChange={setIsSaveRequested}
          />
        )}
      </Card>
      {summary}
    </SignaturePadScreen>
  );
}
