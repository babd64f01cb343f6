import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { PhraseField } from '@/components/pages/phrases/PhraseField';
import { isBlank } from '@/domain/format/text';

const FIELDS = {
  findings: {
    label: 'Findings',
    category: 'finding',
    placeholder: 'What you found, in a few sentences',
  },
  recommendations: {
    label: 'Recommendations',
    category: 'recommendation',
    placeholder: 'What should be done, and in what order',
  },
} as const;

function SummaryField({
  name,
  isReadOnly,
}: {
  name: keyof typeof FIELDS;
  isReadOnly: boolean;
}): ReactElement {
  const value = useDocument((document) => document[name]);
  const { updateFields } = useDocumentActions();

  return (
    <PhraseField
      {...FIELDS[name]}
      isReadOnly={isReadOnly}
      value={value}
      onChangeText={(text) => updateFields({ [name]: text })}
    />
  );
}

export function SummaryTextCard(): ReactElement {
  const isReadOnly = useIsReadOnly();
  const isOmitted = useDocument(
    ({ findings, recommendations }) => isReadOnly && isBlank(findings) && isBlank(recommendations),
  );

  if (isOmitted) return <Card title="Summary" subtitle="No summary was written" />;

  return (
    <Card title="Summary">
      <SummaryField name="findings" isReadOnly={isReadOnly} />
      <SummaryField name="recommendations" isReadOnly={isReadOnly} />
    </Card>
  );
}
