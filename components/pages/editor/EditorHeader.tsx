import { useState, type ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { IconButton } from '@/components/common/IconButton';
import { useServices } from '@/components/hooks/useServices';
import { Header } from '@/components/layout/Header';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import { STATUS_LABELS } from '@/domain/document/schema';
import { formatRelativeDate } from '@/domain/format/dates';
import type { RootState } from '@/services/redux/store';
import { EditorMenu } from './EditorMenu';
import { useDocumentFields } from './useDocument';

export function EditorHeader(): ReactElement {
  const navigation = useAppNavigation();
  const { clock } = useServices().device;
  const { type, reference, status } = useDocumentFields('type', 'reference', 'status');
  const writtenAt = useSelector(({ editor }: RootState) =>
    editor.saveError === null ? editor.writtenAt : null,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const saveLabel =
    writtenAt === null
      ? 'Not saved'
      : `Saved ${formatRelativeDate(writtenAt, clock.getCurrentTime()).replace('Yesterday', 'yesterday')}`;

  return (
    <>
      <Header
        title={DOCUMENT_TYPES[type].label}
        subtitle={`${reference} · ${status === 'draft' ? saveLabel : STATUS_LABELS[status]}`}
        onBack={navigation.goBack}
        action={
          <IconButton
            icon="dots-horizontal"
            accessibilityLabel="More actions"
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <EditorMenu isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}
