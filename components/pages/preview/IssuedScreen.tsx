import { useEffect, type ReactElement } from 'react';
import { QueryFallback } from '@/components/common/QueryFallback';
import { useServices } from '@/components/hooks/useServices';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import type { RootStackParams } from '@/components/navigation/routeParams';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useGetDocumentQuery } from '@/services/redux/queries';
import { IssuedSummary } from './IssuedSummary';
import { SendActionBar } from './SendActionBar';

export function IssuedScreen({ documentId }: RootStackParams['Issued']): ReactElement {
  const navigation = useAppNavigation();
  const { haptics } = useServices().device;
  const query = useGetDocumentQuery(documentId);
  const document = query.data;

  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  return (
    <Screen
      header={<Header onClose={navigation.goBack} />}
      footer={<SendActionBar documentId={documentId} />}
    >
      {document?.issuedPdf ? (
        <IssuedSummary document={document} pdf={document.issuedPdf} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
