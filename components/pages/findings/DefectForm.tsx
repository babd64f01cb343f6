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
import { CAUSE_LABELS, type Defect } from '@/domain/findings/schema';
import { SEVERITY_TONES } from '@/domain/findings/tones';
import { listOptions } from '@/domain/primitives';
import { DefectLocationField } from './DefectLocationField';

const CAUSE_OPTIONS = [...listOptions(CAUSE_LABELS), { value: null, label: 'Not stated' }];

/** Writes each change straight to the document. */
export function DefectForm({ defectId }: { defectId: string }): ReactElement | null {
  const type = useDocument((document) => document.type);
  const defect = useDocument(({ defects }) => defects.find(({ id }) => id === defectId));
  const { updateItem } = useDocumentActions();
  const { severityName, severityLabels } = getDefectTerms(type);
  const updateDefect = (changes: Partial<Defect>): boolean =>
    updateItem('defects', defectId, changes);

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
            onChange={(cause) => updateDefect({ cause })}
          />
        )}
      </Columns>
      <PhraseField
        label="What was seen"
        category="finding"
        value={defect.description}
        onChangeText={(description) => updateDefect({ description })}
      />
      <PhraseField
        label="Action"
        category="recommendation"
        minLineCount={2}
        value={defect.action}
        onChangeText={(action) => updateDefect({ action })}
      />
      <SegmentedControl
        label={severityName}
        options={listOptions(severityLabels)}
        value={defect.severity}
        tone={SEVERITY_TONES[defect.severity]}
        onChange={(severity) => updateDefect({ severity })}
      />
      <FieldFrame label="Photos">
        <PhotoTiles defectId={defectId} roomId={defect.roomId} />
      </FieldFrame>
    </>
  );
}
