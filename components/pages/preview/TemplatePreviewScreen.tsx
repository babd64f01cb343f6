import { useCallback, type ReactElement } from 'react';
import { useServices } from '@/components/hooks/useServices';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import type { RootStackParams } from '@/components/navigation/routeParams';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import type { ProgressListener } from '@/services/report/progress';
import { PdfPane } from './PdfPane';
import { usePdf } from './usePdf';

export function TemplatePreviewScreen({
  type,
  wording,
  terms,
}: RootStackParams['TemplatePreview']): ReactElement {
  const navigation = useAppNavigation();
  const { report } = useServices();
  const request = usePdf(
    useCallback(
      (onProgress: ProgressListener) =>
        report.prepareTemplatePdf(type, { wording, terms }, onProgress),
      [report, type, wording, terms],
    ),
  );

  return (
    <Screen
      header={
        <Header
          title="Wording preview"
          subtitle={DOCUMENT_TYPES[type].label}
          onBack={navigation.goBack}
        />
      }
    >
      <PdfPane {...request} />
    </Screen>
  );
}
