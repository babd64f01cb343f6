import { omit } from 'es-toolkit';
import { Fragment, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { LinkRow } from '@/components/common/LinkRow';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { getDefectTerms } from '@/domain/findings/defectTerms';
import { EXTERIOR_ELEMENT_LABELS, EXTERIOR_RESULT_LABELS } from '@/domain/findings/schema';
import { EXTERIOR_RESULT_TONES } from '@/domain/findings/tones';
import { listOptions } from '@/domain/primitives';
import { DefectSheet } from './DefectSheet';
import { useDefectEditor } from './useDefectEditor';

export function ExteriorCard(): ReactElement {
  const checklist = useDocument((document) => document.exteriorChecklist);
  const { noun } = useDocument(({ type }) => getDefectTerms(type));
  const describedElements = useDocument(({ defects }) =>
    defects.map(({ exteriorElement }) => exteriorElement),
  );
  const { updateFields, updateGroup } = useDocumentActions();
  const { openDefectId, addDefect, closeDefect } = useDefectEditor();

  return (
    <Card title="Outside checklist" subtitle="Only the items that you mark are printed">
      {listOptions(EXTERIOR_ELEMENT_LABELS).map(({ value: element, label }) => (
        <Fragment key={element}>
          <SegmentedControl
            label={label}
            options={listOptions(EXTERIOR_RESULT_LABELS)}
            value={checklist[element] ?? null}
            tone={checklist[element] && EXTERIOR_RESULT_TONES[checklist[element]]}
            onChange={(result) => updateGroup('exteriorChecklist', { [element]: result })}
            onClear={() => updateFields({ exteriorChecklist: omit(checklist, [element]) })}
          />
          {checklist[element] === 'defective' && !describedElements.includes(element) && (
            <LinkRow>
              <Button
                isCompact
                variant="text"
                icon="plus"
                label={`Add as a ${noun}`}
                accessibilityLabel={`Add as a ${noun}: ${label}`}
                onPress={() => addDefect({ exteriorElement: element })}
              />
            </LinkRow>
          )}
        </Fragment>
      ))}
      {openDefectId !== null && <DefectSheet defectId={openDefectId} onClose={closeDefect} />}
    </Card>
  );
}
