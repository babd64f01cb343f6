import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { showToast } from '@/components/common/showToast';
import { ActionBar } from '@/components/layout/ActionBar';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { ToolbarButton } from './ToolbarButton';

interface PhotoToolbarProps {
  photoId: string;
  index: number;
  photoCount: number;
  onRemove(): void;
}

export function PhotoToolbar({
  photoId,
  index,
  photoCount,
  onRemove,
}: PhotoToolbarProps): ReactElement {
  const navigation = useAppNavigation();
  const { moveItem, updateFields } = useDocumentActions();
  const isCover = useDocument(({ coverPhotoId }) => coverPhotoId === photoId);
  const [isMoveSheetOpen, setIsMoveSheetOpen] = useState(false);

  function toggleCover(): void {
    updateFields({ coverPhotoId: isCover ? null : photoId });
    if (!isCover) showToast({ message: 'This photo prints on the first page', tone: 'success' });
  }

  function createMoveAction(
    label: string,
    icon: SheetAction['icon'],
    toIndex: number,
  ): SheetAction {
    return {
      label,
      icon,
      isDisabled: toIndex === index || toIndex < 0 || toIndex >= photoCount,
      onPress: () => moveItem('photos', photoId, toIndex),
    };
  }

  return (
    <ActionBar isRow>
      <ToolbarButton
        label="Mark"
        icon="arrow-bottom-left"
        onPress={() => navigation.navigate('PhotoAnnotation', { photoId })}
      />
      <ToolbarButton
        label="Cover"
        role="switch"
        aria-label="Cover photo"
        aria-checked={isCover}
        icon={isCover ? 'star' : 'star-outline'}
        color={isCover ? 'accent' : 'text'}
        onPress={toggleCover}
      />
      <ToolbarButton
        label="Move"
        icon="swap-horizontal"
        disabled={photoCount === 1}
        onPress={() => setIsMoveSheetOpen(true)}
      />
      <ToolbarButton label="Remove" icon="trash-can-outline" color="error" onPress={onRemove} />
      <ActionSheet
        isOpen={isMoveSheetOpen}
        onClose={() => setIsMoveSheetOpen(false)}
        title={`Move photo ${index + 1}`}
        subtitle="Within each room, photos print in this order."
        actions={[
          createMoveAction('To the start', 'page-first', 0),
          createMoveAction('One earlier', 'chevron-left', index - 1),
          createMoveAction('One later', 'chevron-right', index + 1),
          createMoveAction('To the end', 'page-last', photoCount - 1),
        ]}
      />
    </ActionBar>
  );
}
