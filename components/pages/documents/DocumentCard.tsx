import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { StatusChip } from '@/components/common/StatusChip';
import { Touchable } from '@/components/common/Touchable';
import { useColumnStyle } from '@/components/common/useColumnStyle';
import { SPACING } from '@/constants/theme';
import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import { STATUS_LABELS } from '@/domain/document/schema';
import { joinParts, preventLineBreaks } from '@/domain/format/text';
import type { DocumentSummary } from '@/services/database/documentListRepository';
import { DOCUMENT_ICONS, STATUS_TONES } from './documentDisplay';

const MIN_TITLE_WIDTH_PT = 120;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Duplicate or delete' }];

interface DocumentCardProps {
  document: DocumentSummary;
  editedText: string;
  onOpen(documentId: string): void;
  onOpenMenu(document: DocumentSummary): void;
}

export const DocumentCard = memo(function DocumentCard({
  document,
  editedText,
  onOpen,
  onOpenMenu,
}: DocumentCardProps): ReactElement {
  const { type, status, isSuperseded, hasDuplicateReference } = document;
  const titleStyle = useColumnStyle(MIN_TITLE_WIDTH_PT);
  const street = joinParts([document.propertyLine1, document.propertyLine2], ', ');
  const details = joinParts(
    [document.customerName, joinParts([document.town, preventLineBreaks(document.postcode)], ' ')],
    ' · ',
  );

  return (
    <Touchable
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onOpenMenu(document)}
      onPress={() => onOpen(document.id)}
      onLongPress={() => onOpenMenu(document)}
    >
      <Card style={styles.card}>
        <IconTile icon={DOCUMENT_ICONS[type]} />
        <View style={styles.texts}>
          <View style={styles.heading}>
            <AppText
              variant="bodyStrong"
              color={street ? 'text' : 'textSecondary'}
              numberOfLines={2}
              style={titleStyle}
            >
              {street || 'No address yet'}
            </AppText>
            <StatusChip label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
          </View>
          {details !== '' && (
            <AppText variant="detail" color="textSecondary" numberOfLines={2}>
              {details}
            </AppText>
          )}
          <View style={styles.captions}>
            <AppText variant="caption" color="textSecondary">
              {DOCUMENT_TYPES[type].label} · {document.reference}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {editedText}
            </AppText>
          </View>
          {(isSuperseded || hasDuplicateReference) && (
            <View style={styles.flags}>
              {isSuperseded && <StatusChip icon="file-replace-outline" label="Superseded" />}
              {hasDuplicateReference && (
                <StatusChip icon="alert-outline" tone="error" label="Duplicate reference" />
              )}
            </View>
          )}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.sm },

  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
