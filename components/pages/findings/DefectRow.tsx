import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { EditableRow } from '@/components/common/EditableRow';
import { Icon } from '@/components/common/Icon';
import { StatusChip } from '@/components/common/StatusChip';
import { useColumnStyle } from '@/components/common/useColumnStyle';
import { useDocument } from '@/components/pages/editor/useDocument';
import { DefectThumbnails } from '@/components/pages/photos/DefectThumbnails';
import { selectLocationsByDefectId } from '@/components/pages/photos/photoLabels';
import { SIZES, SPACING } from '@/constants/theme';
import type { Document } from '@/domain/document/schema';
import { CAUSE_LABELS, type Severity } from '@/domain/findings/schema';
import { SEVERITY_TONES } from '@/domain/findings/tones';
import { isBlank, joinParts } from '@/domain/format/text';

const PREVIEW_LINE_COUNT = 2;
const MIN_TITLE_WIDTH_PT = 130;

const selectPhotosByDefectId = createSelector(
  ({ photos }: Document) => photos,
  (photos) => groupBy(photos, ({ defectId }) => defectId ?? ''),
);

interface DefectRowProps {
  defectId: string;
  severityLabels: Record<Severity, string>;
  /** Its sheet covers the row, so the row is updated only when the sheet closes. */
  isOpen: boolean;
  isReadOnly: boolean;
  onOpen(defectId: string): void;
}

export const DefectRow = memo(function DefectRow({
  defectId,
  severityLabels,
  isOpen,
  isReadOnly,
  onOpen,
}: DefectRowProps): ReactElement | null {
  const titleColumnStyle = useColumnStyle(MIN_TITLE_WIDTH_PT);
  const defect = useDocument(({ defects }) => defects.find(({ id }) => id === defectId), {
    isPaused: isOpen,
  });
  const locationName = useDocument((document) => selectLocationsByDefectId(document)[defectId]);
  const photos = useDocument((document) => selectPhotosByDefectId(document)[defectId]);
  if (!defect) return null;

  const { cause, description, action, severity } = defect;
  const severityLabel = severityLabels[severity];
  const causeLabel = cause && CAUSE_LABELS[cause];
  const lineCount = isReadOnly ? undefined : PREVIEW_LINE_COUNT;

  return (
    <>
      <EditableRow
        accessibilityLabel={joinParts(
          [causeLabel, locationName, severityLabel, description, action],
          ', ',
        )}
        isReadOnly={isReadOnly}
        onPress={() => onOpen(defectId)}
        style={styles.row}
      >
        <View style={styles.header}>
          <View style={titleColumnStyle}>
            <AppText variant="bodyStrong" numberOfLines={lineCount}>
              {causeLabel ?? locationName}
            </AppText>
            {causeLabel && (
              <AppText variant="detail" color="textSecondary" numberOfLines={lineCount}>
                {locationName}
              </AppText>
            )}
          </View>
          <StatusChip label={severityLabel} tone={SEVERITY_TONES[severity]} />
          {!isReadOnly && <Icon name="chevron-right" size={22} color="textSecondary" />}
        </View>
        {!isBlank(description) && (
          <AppText variant="detail" numberOfLines={lineCount}>
            {description.trim()}
          </AppText>
        )}
        {!isBlank(action) && (
          <AppText variant="detail" color="textSecondary" numberOfLines={lineCount}>
            <AppText variant="label">Action: </AppText>
            {action.trim()}
          </AppText>
        )}
      </EditableRow>
      {photos && (
        <View style={styles.photos}>
          <DefectThumbnails photos={photos} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, gap: SPACING.xs, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  photos: { paddingBottom: SPACING.md },
});
