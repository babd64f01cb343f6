import { omit } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Columns } from '@/components/common/Columns';
import { FieldFrame } from '@/components/common/FieldFrame';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SelectField } from '@/components/common/SelectField';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { PhotoTiles } from '@/components/pages/photos/PhotoTiles';
import { PhraseField } from '@/components/pages/phrases/PhraseField';
import { getDefectTerms } from '@/domain/findings/defectTerms';
import { CAUSE_LABELS } from '@/domain/findings/schema';
import { SEVERITY_TONES } from '@/domain/findings/tones';
import { listOptions } from '@/domain/primitives';
import { DefectLocationField } from './DefectLocationField';

const CAUSE_OPTIONS = [...listOptions(CAUSE_LABELS), { value: null, label: 'Not stated' }];

const TEXT_FIELDS = {
  description: {
    label: 'What was seen',
    category: 'finding',
    placeholder: 'The signs, and how far they reach',
    minLineCount: 3,
  },
  action: {
    label: 'Action',
    category: 'recommendation',
    placeholder: 'What should be done about it',
    minLineCount: 2,
  },
} as const;

interface DefectTextFieldProps {
  defectId: string;
  name: keyof typeof TEXT_FIELDS;
}

function DefectTextField({ defectId, name }: DefectTextFieldProps): ReactElement {
  const value = useDocument(({ defects }) => defects.find(({ id }) => id === defectId)?.[name]);
  const { updateItem } = useDocumentActions();

  return (
    <PhraseField
      {...TEXT_FIELDS[name]}
      value={value ?? ''}
      onChangeText={(text) => updateItem('defects', defectId, { [name]: text })}
    />
  );
}

/** Writes each change straight to the document. */
export function DefectForm({ defectId }: { defectId: string }): ReactElement | null {
  const type = useDocument((document) => document.type);
  const defect = useDocument(({ defects }) => {
    const item = defects.find(({ id }) => id === defectId);
    return item && omit(item, ['description', 'action']);
  });
  const { updateItem } = useDocumentActions();
  const { severityName, severityLabels } = getDefectTerms(type);

  if (!defect) return null;

  return (
    <>
      <Columns minColumnWidth={160}>
        <DefectLocationField defect={defect} />
        {type === 'dampSurvey' && (
          <SelectField
            label="Cause"
            options={CAUSE_OPTIONS}
            value={defect.cause}
            onChange={(cause) => updateItem('defects', defectId, { cause })}
          />
        )}
      </Columns>
      <DefectTextField defectId={defectId} name="description" />
      <DefectTextField defectId={defectId} name="action" />
      <SegmentedControl
        label={severityName}
        options={listOptions(severityLabels)}
        value={defect.severity}
        tone={SEVERITY_TONES[defect.severity]}
        onChange={(severity) => updateItem('defects', defectId, { severity })}
      />
      <FieldFrame label="Photos">
        <PhotoTiles defectId={defectId} roomId={defect.roomId} />
      </FieldFrame>
    </>
  );
}
