import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { DateField } from '@/components/common/DateField';
import { DetailRow } from '@/components/common/DetailRow';
import { TextField } from '@/components/common/TextField';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { PhraseField } from '@/components/pages/phrases/PhraseField';
import { formatLongDate } from '@/domain/format/dates';

export function WorkCard(): ReactElement {
  const description = useDocument(({ findings }) => findings);
  const completionDate = useDocument(({ certificate }) => certificate.completionDate);
  const surveyReference = useDocument(({ certificate }) => certificate.surveyReference);
  const isReadOnly = useIsReadOnly();
  const { updateFields, updateGroup } = useDocumentActions();

  if (isReadOnly) {
    return (
      <Card title="The work">
        <Columns>
          <DetailRow
            label="Completion date"
            value={completionDate && formatLongDate(completionDate)}
          />
          <DetailRow label="Survey reference" value={surveyReference} />
        </Columns>
        <DetailRow label="Description of the work" value={description} />
      </Card>
    );
  }

  return (
    <Card title="The work">
      <Columns minColumnWidth={150}>
        <DateField
          label="Completion date"
          value={completionDate}
          onChange={(date) => updateGroup('certificate', { completionDate: date })}
        />
        <TextField
          label="Survey reference"
          autoCapitalize="characters"
          autoCorrect={false}
          value={surveyReference}
          onChangeText={(text) => updateGroup('certificate', { surveyReference: text })}
        />
      </Columns>
      <PhraseField
        label="Description of the work"
        category="finding"
        placeholder="What was done, in a few sentences"
        value={description}
        onChangeText={(findings) => updateFields({ findings })}
      />
    </Card>
  );
}
