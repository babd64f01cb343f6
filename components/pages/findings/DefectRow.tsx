import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { EditableRow } from '@/components/common/EditableRow';
import { Icon } from '@/components/common/Icon';
import { StatusChip } from '@/components/common/StatusChip';
import { DefectThumbnails } from '@/components/pages/photos/DefectThumbnails';
import { SIZES, SPACING } from '@/constants/theme';
import { CAUSE_LABELS, type Defect } from '@/domain/findings/schema';
import { SEVERITY_TONES } from '@/domain/findings/tones';
import { isBlank, joinParts } from '@/domain/format/text';

const PREVIEW_LINE_COUNT = 2;

interface DefectRowProps {
  defect: Defect;
  locationName: string;
  severityLabel: string;
  hasPhotos: boolean;
  isReadOnly: boolean;
  onOpen(defectId: string): void;
}

export const DefectRow = memo(function DefectRow({
  defect,
  locationName,
  severityLabel,
  hasPhotos,
  isReadOnly,
  onOpen,
}: DefectRowProps): ReactElement {
  const { id, cause, description, action, severity } = defect;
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
        onPress={() => onOpen(id)}
        style={styles.row}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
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
      {hasPhotos && (
        <View style={styles.photos}>
          <DefectThumbnails defectId={id} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, gap: SPACING.xs, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
  photos: { paddingBottom: SPACING.md },
});
