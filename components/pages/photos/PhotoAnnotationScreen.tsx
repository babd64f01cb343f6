import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Pill } from '@/components/common/Pill';
import { ActionBar } from '@/components/layout/ActionBar';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { SIZES, SPACING } from '@/constants/theme';
import type { Annotation } from '@/domain/photos/schema';
import { listKeys } from '@/domain/primitives';
import { AnnotationCanvas } from './AnnotationCanvas';
import { PhotoViewport } from './PhotoViewport';

const SHAPE_TOOLS = {
  arrow: { label: 'Arrow', icon: 'arrow-top-right', hint: 'Tap a spot, or drag towards it.' },
  circle: { label: 'Circle', icon: 'circle-outline', hint: 'Tap a spot, or drag across it.' },
} as const;

/** Each change goes straight to the document, so annotations survive a kill. */
export function PhotoAnnotationScreen({ photoId }: { photoId: string }): ReactElement {
  const navigation = useAppNavigation();
  const photo = useDocument(({ photos }) => photos.find(({ id }) => id === photoId));
  const { updateItem } = useDocumentActions();
  const [shape, setShape] = useState<Annotation['shape']>('arrow');
  const [undoStack, setUndoStack] = useState<Annotation[][]>([]);
  const annotations = photo?.annotations ?? [];

  function changeAnnotations(nextAnnotations: Annotation[]): void {
    if (updateItem('photos', photoId, { annotations: nextAnnotations }))
      setUndoStack([annotations, ...undoStack]);
  }

  function undoChange(): void {
    const [previousAnnotations, ...olderEntries] = undoStack;
    if (updateItem('photos', photoId, { annotations: previousAnnotations }))
      setUndoStack(olderEntries);
  }

  return (
    <Screen
      header={
        <Header
          title="Mark photo"
          subtitle="The original stays as it is"
          onBack={navigation.goBack}
        />
      }
      footer={
        <ActionBar>
          <View style={styles.tools}>
            <View role="radiogroup" aria-label="Shape" style={styles.shapes}>
              {listKeys(SHAPE_TOOLS).map((tool) => (
                <Pill
                  key={tool}
                  role="radio"
                  label={SHAPE_TOOLS[tool].label}
                  icon={SHAPE_TOOLS[tool].icon}
                  isSelected={tool === shape}
                  onPress={() => setShape(tool)}
                />
              ))}
            </View>
            <IconButton
              icon="undo"
              accessibilityLabel="Undo"
              isDisabled={undoStack.length === 0}
              onPress={undoChange}
            />
          </View>
          <AppText variant="detail" color="textSecondary">
            {SHAPE_TOOLS[shape].hint}
          </AppText>
          <View style={styles.tools}>
            <Button
              label="Clear"
              accessibilityLabel="Clear marks"
              variant="tonal"
              isDisabled={annotations.length === 0}
              onPress={() => changeAnnotations([])}
            />
            <Button label="Save" onPress={navigation.goBack} style={styles.saveButton} />
          </View>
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  shapes: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  saveButton: { flexGrow: 1 },
});
