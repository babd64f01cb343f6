import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { StatusChip } from '@/components/common/StatusChip';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { findSignature, REQUIREMENTS } from '@/domain/document/issueRequirements';
import { formatDateTime } from '@/domain/format/dates';
import { SIGNATURE_ROLE_LABELS, type SignatureRole } from '@/domain/signatures/schema';
import { SignatureActions } from './SignatureActions';
import { SignatureDrawing } from './SignatureDrawing';

const ROLE_ICONS: Record<SignatureRole, IconName> = {
  engineer: 'account-hard-hat-outline',
  customer: 'account-outline',
};

const REMOVAL_MESSAGES: Record<SignatureRole, string> = {
  engineer: 'You will need to sign again before you can issue this document.',
  customer: 'This unlocks the document for editing. Only the customer can put the signature back.',
};

interface SignatureCardProps {
  role: SignatureRole;
  /** The person who is expected to sign. */
  defaultName: string | undefined;
  onSignAgain(): void;
  /** Shown while the draft lacks this signature. */
  children: ReactNode;
}

export function SignatureCard({
  role,
  defaultName,
  onSignAgain,
  children,
}: SignatureCardProps): ReactElement {
  const signature = useDocument((document) => findSignature(document, role));
  const isDraft = useDocument(({ status }) => status === 'draft');
  const isRequired = useDocument(REQUIREMENTS[`${role}Signature`].isMissing);
  const { removeSignature } = useDocumentActions();

  function renderStatus(): ReactElement {
    if (signature) return <StatusChip label="Signed" tone="success" icon="check" />;
    if (isRequired) return <StatusChip label="Required" tone="warning" />;
    return <StatusChip label={isDraft ? 'Optional' : 'Not signed'} />;
  }

  return (
    <Card>
      <RowList>
        <ListRow
          icon={ROLE_ICONS[role]}
          title={SIGNATURE_ROLE_LABELS[role]}
          subtitle={signature?.signerName ?? defaultName}
          trailing={renderStatus()}
        />
      </RowList>
      {signature && (
        <>
          <SignatureDrawing
            strokes={signature.strokes}
            accessibilityLabel={`Signature of ${signature.signerName}`}
          />
          <AppText variant="detail" color="textSecondary">
            {`Signed on ${formatDateTime(signature.signedAt)}`}
          </AppText>
        </>
      )}
      {isDraft && signature && (
        <SignatureActions
          name={`${role} signature`}
          removalMessage={REMOVAL_MESSAGES[role]}
          onSignAgain={onSignAgain}
          onRemove={() => removeSignature(role)}
        />
      )}
      {isDraft && !signature && children}
    </Card>
  );
}
