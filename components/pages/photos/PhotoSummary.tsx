import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useColors } from '@/components/theme/useColors';
import { SPACING } from '@/constants/theme';
import { joinParts } from '@/domain/format/text';
import type { Photo } from '@/domain/photos/schema';
import { PhotoDetailsSheet } from './PhotoDetailsSheet';
import { formatDefectName, selectLabelsByPhotoId } from './photoLabels';

/** The caption, room and finding beneath a photo. In a draft, pressing it edits them. */
export function PhotoSummary({ photo }: { photo: Photo }): ReactElement {
  const colors = useColors();
  const isReadOnly = useIsReadOnly();
  const [isEditing, setIsEditing] = useState(false);
  const caption = photo.caption.trim();
  const linkText = useDocument((document) => {
    const defect = document.defects.find(({ id }) => id === photo.defectId);
    const text = joinParts(
      [selectLabelsByPhotoId(document).get(photo.id)?.location, defect && formatDefectName(defect)],
      ' · ',
    );
    return text || (document.rooms.length > 0 && !isReadOnly ? 'No room chosen' : '');
  });
  const links = linkText !== '' && (
    <AppText variant="detail" color="textSecondary" numberOfLines={1}>
      {linkText}
    </AppText>
  );

  if (isReadOnly) {
    return (
      <ScrollView
        style={styles.readOnlyPanel}
        contentContainerStyle={[layoutStyles.column, styles.content]}
      >
        <View style={styles.texts}>
          <AppText selectable color={caption ? 'text' : 'textSecondary'}>
            {caption || 'No caption'}
          </AppText>
          {links}
        </View>
      </ScrollView>
    );
  }
  return (
    <View style={{ backgroundColor: colors.surface }}>
      <Touchable
        aria-label={joinParts(['Edit photo details', caption, linkText], ', ')}
        onPress={() => setIsEditing(true)}
        style={[layoutStyles.column, styles.content]}
      >
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={caption ? 'text' : 'accent'} numberOfLines={2}>
            {caption || 'Add a caption'}
          </AppText>
          {links}
        </View>
        <IconTile icon="pencil-outline" />
      </Touchable>
      {isEditing && <PhotoDetailsSheet photo={photo} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  readOnlyPanel: { flexGrow: 0, maxHeight: '30%' },
  content: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
