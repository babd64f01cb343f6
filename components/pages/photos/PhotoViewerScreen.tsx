import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { formatDateTime } from '@/domain/format/dates';
import { PhotoSummary } from './PhotoSummary';
import { PhotoToolbar } from './PhotoToolbar';
import { PhotoViewport } from './PhotoViewport';
import { ThumbnailStrip } from './ThumbnailStrip';
import { ZoomablePhoto } from './ZoomablePhoto';

/** Shows the open document's photos one at a time, starting at `photoId`. */
export function PhotoViewerScreen({ photoId }: { photoId: string }): ReactElement {
  const navigation = useAppNavigation();
  const photos = useDocument((document) => document.photos);
  const isReadOnly = useIsReadOnly();
  const { removeItem } = useDocumentActions();
  const [shownId, setShownId] = useState(photoId);
  const index = photos.findIndex(({ id }) => id === shownId);

  function showPhotoAt(nextIndex: number): void {
    setShownId(photos[nextIndex]?.id ?? shownId);
  }

  function removePhoto(): void {
    if (!removeItem('photos', shownId, 'Photo removed')) return;
    // The screen closes because a second tap would remove the next photo and replace this Undo.
    navigation.goBack();
  }

  if (index === -1) {
    return (
      <Screen header={<Header onBack={navigation.goBack} />}>
        <EmptyState icon="image-off-outline" title="This photo has been removed" />
      </Screen>
    );
  }

  const photo = photos[index];
  return (
    <Screen
      header={
        <Header
          title={`Photo ${index + 1} of ${photos.length}`}
          subtitle={formatDateTime(photo.takenAt)}
          onBack={navigation.goBack}
        />
      }
      footer={
        !isReadOnly && (
          <PhotoToolbar
            photoId={photo.id}
            index={index}
            photoCount={photos.length}
            onRemove={removePhoto}
          />
        )
      }
    >
      <PhotoViewport photo={photo}>
        {(sizes) => (
          <ZoomablePhoto
            key={photo.id}
            {...sizes}
            photo={photo}
            onSwipe={(indexStep) => showPhotoAt(index + indexStep)}
          />
        )}
      </PhotoViewport>
      {photos.length > 1 && (
        <ThumbnailStrip photos={photos} selectedIndex={index} onSelect={showPhotoAt} />
      )}
      <PhotoSummary photo={photo} />
    </Screen>
  );
}
