import { useCallback, type ReactElement } from 'react';
import { useServices } from '@/components/hooks/useServices';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import type { RootStackParams } from '@/components/navigation/routeParams';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import type { Document } from '@/domain/document/schema';
import { formatShortDate } from '@/domain/format/dates';
import { useGetDocumentQuery } from '@/services/redux/queries';
import type { ProgressListener } from '@/services/report/progress';
import { PdfPane } from './PdfPane';
import { SendActionBar } from './SendActionBar';
import { usePdf } from './usePdf';

function describeStatus({ issuedAt, voidedAt }: Document): string {
  if (voidedAt) return `Voided ${formatShortDate(voidedAt)}`;
  return issuedAt ? `Issued ${formatShortDate(issuedAt)}` : 'Draft preview';
}

export function PreviewScreen({ documentId }: RootStackParams['Preview']): ReactElement {
  const navigation = useAppNavigation();
  const { report } = useServices();
  const { data: document } = useGetDocumentQuery(documentId);
  const request = usePdf(
    useCallback(
      (onProgress: ProgressListener) => report.preparePdf(documentId, onProgress),
      [report, documentId],
    ),
  );

  return (
    <Screen
      header={
        <Header
          title={document && DOCUMENT_TYPES[document.type].label}
          subtitle={document && `${document.reference} · ${describeStatus(document)}`}
          onBack={navigation.goBack}
        />
      }
      footer={
        <SendActionBar
          documentId={documentId}
          isRow
          isDisabled={request.state.status !== 'ready'}
        />
      }
    >
      <PdfPane {...request} />
    </Screen>
  );
}
