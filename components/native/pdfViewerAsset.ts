import { Asset } from 'expo-asset';

/** metro.config.js generates this page from `pdfViewerPage/`. */
export function getPdfViewerAsset(): Asset {
  return Asset.fromModule(require('@/assets/generated/pdfViewer.html'));
}

export function getPdfViewerUri(pageUri: string, pdfUri: string): string {
  return `${pageUri}#${encodeURIComponent(pdfUri)}`;
}
