import { getPdfViewerAsset, getPdfViewerUri } from '@/components/native/pdfViewerAsset';
import type { PdfViewerProps } from '@/services/device/nativeViews';
import type { ReactElement } from 'react';

/** Shows the same pdf.js page as Android's WebView. */
export function BrowserPdfViewer({ uri }: PdfViewerProps): ReactElement {
  return (
    <iframe
      key={uri}
      title="PDF preview"
      src={getPdfViewerUri(getPdfViewerAsset().uri, uri)}
      style={{ flex: 1, border: 0 }}
    />
  );
}
