import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ActionBar } from '@/components/layout/ActionBar';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { PHOTO_COLORS } from '@/constants/photoColors';
import { SPACING } from '@/constants/theme';
import type { Annotation } from '@/domain/photos/schema';
import { listOptions } from '@/domain/primitives';
import { AnnotationCanvas } from './AnnotationCanvas';
import { PhotoViewport } from './PhotoViewport';

const SHAPE_OPTIONS = listOptions({ arrow: 'Arrow', circle: 'Circle' });

const SHAPE_HINTS = {
  arrow: 'Tap a spot, or drag towards it',
  circle: 'Tap a spot, or drag across it',
};

/** Each change goes straight to the document, so annotations survive a kill. */
export function PhotoAnnotationScreen({ photoId }: { photoId: string }): ReactElement {
  const navigation = useAppNavigation();
  const photo = useDocument(({ photos }) => photos.find(({ id }) => id === photoId));
  const annotations = photo?.annotations ?? [];
  const { updateItem } = useDocumentActions();
  const [shape, setShape] = useState<Annotation['shape']>('arrow');
  // Undo also steps back through the annotations of an earlier visit, newest first.
  const [undoStack, setUndoStack] = useState(() =>
    annotations.map((_, index) => annotations.slice(0, index)).reverse(),
  );

  function changeAnnotations(nextAnnotations: Annotation[]): void {
    if (updateItem('photos', photoId, { annotations: nextAnnotations })) {
      setUndoStack([annotations, ...undoStack]);
    }
  }

  function undoChange(): void {
    const [previousAnnotations, ...olderEntries] = undoStack;
    if (updateItem('photos', photoId, { annotations: previousAnnotations })) {
      setUndoStack(olderEntries);
    }
  }

  return (
    <Screen
      header={
        <Header
          title="Mark photo"
          subtitle="The original stays as it is"
          onBack={navigation.goBack}
          action={
            <IconButton
              icon="undo"
              accessibilityLabel="Undo"
              isDisabled={undoStack.length === 0}
              onPress={undoChange}
            />
          }
        />
      }
      footer={
        <ActionBar isRow>
          <SegmentedControl<Annotation['shape']>
            label="Shape"
            isLabelHidden
            options={SHAPE_OPTIONS}
            value={shape}
            onChange={setShape}
            style={styles.shapes}
          />
          <Button
            label="Clear"
            accessibilityLabel="Clear marks"
            variant="tonal"
            isDisabled={annotations.length === 0}
            onPress={() => changeAnnotations([])}
          />
          <Button label="Save" onPress={navigation.goBack} style={styles.saveButton} />
        </ActionBar>
      }
    >
      {photo && (
        <PhotoViewport photo={photo}>
          {({ imageSize }) => (
            <AnnotationCanvas
              photo={photo}
              imageSize={imageSize}
              shape={shape}
              onAdd={(annotation) => changeAnnotations([...annotations, annotation])}
            />
          )}
        </PhotoViewport>
      )}
      <AppText variant="detail" align="center" style={styles.hint}>
        {SHAPE_HINTS[shape]}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: {
    padding: SPACING.md,
    color: PHOTO_COLORS.onScrim,
    backgroundColor: PHOTO_COLORS.backdrop,
  },
  shapes: { width: '100%' },
  saveButton: { flexGrow: 1 },
});
