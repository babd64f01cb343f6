import type { ReactElement } from 'react';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { useDocument } from '@/components/pages/editor/useDocument';
import { findSignature } from '@/domain/document/issueRequirements';
import { SIGNATURE_ROLE_LABELS, type SignatureRole } from '@/domain/signatures/schema';
import { useGetProfileQuery, useGetTemplateQuery } from '@/services/redux/queries';
import { SignatureForm } from './SignatureForm';

export function SignatureScreen({ role }: { role: SignatureRole }): ReactElement {
  const profileQuery = useGetProfileQuery();
  const templateQuery = useGetTemplateQuery(useDocument(({ type }) => type));
  // The document prints the text that its customer signed, whatever the template says now.
  const signedTemplate = useDocument(
    (document) => findSignature(document, 'customer')?.signedTemplate,
  );
  const title = `${SIGNATURE_ROLE_LABELS[role]} signature`;

  return (
    <QueryScreen title={title} query={profileQuery}>
      {({ engineer }) => (
        <QueryScreen title={title} query={templateQuery}>
          {(template) => (
            <SignatureForm role={role} engineer={engineer} template={signedTemplate ?? template} />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
