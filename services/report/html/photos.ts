import { clamp, sumBy } from 'es-toolkit';
import { isBlank } from '@/domain/format/text';
import { buildAnnotationLayers } from '@/domain/photos/annotationGeometry';
import type { Photo } from '@/domain/photos/schema';
import { html, type Html } from './html';
import { preventPageBreaks } from './section';
import { renderTypedText } from './text';

// The photos of a row share one height, so a row's aspect ratio is the sum of theirs.
/** Two landscape photos. A row with less in it does not fill the width. */
const MIN_ROW_ASPECT_RATIO = 2.6;
/** Two landscape photos and a portrait one. */
const MAX_ROW_ASPECT_RATIO = 3.6;

/** Returns the aspect ratio of the photo's frame. An extreme photo is letterboxed, never cropped. */
export function getAspectRatio({ widthPx, heightPx }: Photo): number {
  return clamp(widthPx / heightPx, 9 / 16, MAX_ROW_ASPECT_RATIO);
}

/** Returns the image at `imagePath`, which is a copy of `photo`, under the photo's annotations. */
export function renderPhotoImage(photo: Photo, imagePath: string): Html {
  const paths = buildAnnotationLayers(photo).map(
    ({ pathData, color, strokeWidth }) =>
      html`<path d="${pathData}" stroke="${color}" stroke-width="${strokeWidth}" />`,
  );
  return html`<div class="photo" style="padding-top: ${100 / getAspectRatio(photo)}%">
    <img src="${imagePath}" alt="" />
    ${paths.length > 0 && html`<svg viewBox="0 0 ${photo.widthPx} ${photo.heightPx}">${paths}</svg>`}
  </div>`;
}

/** Returns `photos` side by side at one height, across `widthFraction` of their container. */
export function renderPhotoRow(
  photos: Photo[],
  coverPhotoId: string | null,
  widthFraction: number,
): Html {
  const figures = photos.map((photo) => {
    // The cover has already inlined its print image.
    const imagePath = photo.id === coverPhotoId ? photo.thumbnailPath : photo.printImagePath;
    return html`<figure style="flex-grow: ${Math.round(100 * getAspectRatio(photo))}">
      ${renderPhotoImage(photo, imagePath)}
      <figcaption>
        ${!isBlank(photo.caption) && html` · ${renderTypedText(photo.caption.trim())}`}
      </figcaption>
    </figure>`;
  });
  return html`<div class="photo-row" style="width: ${Math.round(100 * widthFraction)}%">
    ${figures}
  </div>`;
}

function groupPhotosIntoRows(photos: Photo[]): Photo[][] {
  const rows: Photo[][] = [];
  for (const photo of photos) {
    const lastRow = rows[rows.length - 1];
    if (lastRow && sumBy([...lastRow, photo], getAspectRatio) <= MAX_ROW_ASPECT_RATIO) {
      lastRow.push(photo);
    } else rows.push([photo]);
  }
  return rows;
}

export function renderPhotoGrid(photos: Photo[], coverPhotoId: string | null): Html[] {
  return groupPhotosIntoRows(photos).map((row) => {
    const aspectRatio = sumBy(row, getAspectRatio);
    const widthFraction =
      aspectRatio >= MIN_ROW_ASPECT_RATIO ? 1 : aspectRatio / MAX_ROW_ASPECT_RATIO;
    return preventPageBreaks(renderPhotoRow(row, coverPhotoId, widthFraction));
  });
}
