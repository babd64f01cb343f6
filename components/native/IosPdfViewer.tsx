import { Paths } from 'expo-file-system';
import { useState, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { useColors } from '@/components/theme/useColors';
import type { PdfViewerProps } from '@/services/device/nativeViews';
import { PdfViewerFallback } from './PdfViewerFallback';

export function IosPdfViewer({ uri }: PdfViewerProps): ReactElement {
  const colors = useColors();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return <PdfViewerFallback uri={uri} onRetry={() => setHasFailed(false)} />;
  return (
    <WebView
      source={{ uri }}
      originWhitelist={['file://*']}
      allowingReadAccessToURL={Paths.dirname(uri)}
      onError={() => setHasFailed(true)}
      onContentProcessDidTerminate={() => setHasFailed(true)}
      style={{ backgroundColor: colors.background }}
    />
  );
}
