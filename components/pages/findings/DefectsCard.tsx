import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { RowList } from '@/components/common/RowList';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { formatDefectLocation } from '@/domain/findings/defectLocation';
import { getDefectTerms } from '@/domain/findings/defectTerms';
import { sortDefectsBySeverity } from '@/domain/findings/severity';
import { DefectRow } from './DefectRow';
import { DefectSheet } from './DefectSheet';
import { SeveritySummary } from './SeveritySummary';
import { useDefectEditor } from './useDefectEditor';

/** The findings or defects of the room `roomId`, or without it those of the whole document. */
export function DefectsCard({ roomId = null }: { roomId?: string | null }): ReactElement | null {
  const isReadOnly = useIsReadOnly();
  const {
    type,
    rooms,
    photos,
    defects: allDefects,
  } = useDocument((document) => pick(document, ['type', 'rooms', 'photos', 'defects']));
  const { openDefectId, openDefect, addDefect, closeDefect } = useDefectEditor();
  const { noun, heading, severityLabels } = getDefectTerms(type);
  const isOverview = roomId === null;
  const defects = isOverview ? allDefects : allDefects.filter((defect) => defect.roomId === roomId);
  const isEmpty = defects.length === 0;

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
      {isOverview && !isEmpty && <SeveritySummary defects={defects} labels={severityLabels} />}
      {!isEmpty && (
        <RowList>
          {sortDefectsBySeverity(defects).map((defect) => (
            <DefectRow
              key={defect.id}
              defect={defect}
              locationName={formatDefectLocation(defect, rooms)}
              severityLabel={severityLabels[defect.severity]}
              hasPhotos={photos.some(({ defectId }) => defectId === defect.id)}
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
