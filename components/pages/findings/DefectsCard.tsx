import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { RowList } from '@/components/common/RowList';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { getDefectTerms } from '@/domain/findings/defectTerms';
import { sortDefectsBySeverity } from '@/domain/findings/severity';
import { DefectRow } from './DefectRow';
import { DefectSheet } from './DefectSheet';
import { SeveritySummary } from './SeveritySummary';
import { useDefectEditor } from './useDefectEditor';

/** The findings or defects of the room `roomId`, or without it those of the whole document. */
export function DefectsCard({ roomId = null }: { roomId?: string | null }): ReactElement | null {
  const isReadOnly = useIsReadOnly();
  const isOverview = roomId === null;
  // Selecting only the ids keeps the list from rendering on each keystroke in a finding.
  const defectIds = useDocument(({ defects }) =>
    sortDefectsBySeverity(defects)
      .filter((defect) => isOverview || defect.roomId === roomId)
      .map(({ id }) => id),
  );
  const { openDefectId, openDefect, addDefect, closeDefect } = useDefectEditor();
  const { noun, heading, severityLabels } = useDocument(({ type }) => getDefectTerms(type));
  const isEmpty = defectIds.length === 0;

  if (isReadOnly && isEmpty) return null;

  return (
    <Card
      title={heading}
      subtitle={isEmpty ? `No ${noun}s yet` : undefined}
      action={
        !isReadOnly && (
          <Button
            isCompact
            variant="tonal"
            icon="plus"
            label={`Add ${noun}`}
            onPress={() => addDefect({ roomId })}
          />
        )
      }
    >
      {isOverview && isEmpty && (
        <AppText variant="detail" color="textSecondary">
          Record each problem with where it is, what to do about it and its photos.
        </AppText>
      )}
      {isOverview && !isEmpty && <SeveritySummary labels={severityLabels} />}
      {!isEmpty && (
        <RowList>
          {defectIds.map((defectId) => (
            <DefectRow
              key={defectId}
              defectId={defectId}
              severityLabels={severityLabels}
              isOpen={defectId === openDefectId}
              isReadOnly={isReadOnly}
              onOpen={openDefect}
            />
          ))}
        </RowList>
      )}
      {openDefectId !== null && <DefectSheet defectId={openDefectId} onClose={closeDefect} />}
    </Card>
  );
}
