import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { formatLongDate } from '@/domain/format/dates';
import { useFindLaterRevisionQuery } from '@/services/redux/queries';
import { EditorBanner } from './EditorBanner';
import { useDocumentFields } from './useDocument';

export function IssuedBanner({ issuedAt }: { issuedAt: string }): ReactElement {
  const navigation = useAppNavigation();
  const revisionKey = useDocumentFields('originalId', 'revision');
  const { data: laterRevision } = useFindLaterRevisionQuery(revisionKey);
  const issueText = `Issued on ${formatLongDate(issuedAt)}`;

  if (!laterRevision) return <EditorBanner tone="success" icon="lock-outline" title={issueText} />;

  return (
    <EditorBanner
      tone="warning"
      title={`Superseded by ${laterRevision.reference}`}
      detail={issueText}
      action={{
        label: 'Open',
        onPress: () => navigation.replace('Editor', { documentId: laterRevision.id }),
      }}
    />
  );
}
