import { useEffect, useState, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { LoadingState } from '@/components/common/LoadingState';
import { useColors } from '@/components/theme/useColors';
import type { PdfViewerProps } from '@/services/device/nativeViews';
import { getPdfViewerAsset, getPdfViewerUri } from './pdfViewerAsset';
import { PdfViewerFallback } from './PdfViewerFallback';

/** Android's WebView cannot show a PDF, so a bundled page draws it with pdf.js. */
export function AndroidPdfViewer({ uri }: PdfViewerProps): ReactElement {
  const colors = useColors();
  const [pageUri, setPageUri] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    // In a release build this copies the page from the app's resources to a file.
    getPdfViewerAsset()
      .downloadAsync()
      .then(({ localUri }) => setPageUri(localUri))
      .catch(() => setHasFailed(true));
  }, [hasFailed]);

  if (hasFailed) return <PdfViewerFallback uri={uri} onRetry={() => setHasFailed(false)} />;
  if (pageUri === null) return <LoadingState />;
  return (
    <WebView
      // A change to the fragment alone would not reload the page.
      key={uri}
      source={{ uri: getPdfViewerUri(pageUri, uri) }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowFileAccessFromFileURLs
      textZoom={100}
      // The page posts a message only when it fails.
      onMessage={() => setHasFailed(true)}
      onError={() => setHasFailed(true)}
      onRenderProcessGone={() => setHasFailed(true)}
      style={{ backgroundColor: colors.background }}
    />
  );
}
