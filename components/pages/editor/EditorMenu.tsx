import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { useServices } from '@/components/hooks/useServices';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { DeleteDocumentSheet } from '@/components/pages/documents/DeleteDocumentSheet';
import { DuplicateDocumentSheet } from '@/components/pages/documents/DuplicateDocumentSheet';
import { formatDocumentTitle } from '@/domain/document/reference';
import { useDocumentFields } from './useDocument';
import { useOpenNewDraft } from './useOpenNewDraft';
import { VoidSheet } from './VoidSheet';

interface EditorMenuProps {
  isOpen: boolean;
  onClose(): void;
}

export function EditorMenu({ isOpen, onClose }: EditorMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const { drafts } = useServices();
  const document = useDocumentFields('id', 'type', 'reference', 'status');
  const reviseAction = useOpenNewDraft(drafts.reviseDocument);
  const createCertificateAction = useOpenNewDraft(drafts.createCertificateFromSurvey);
  const [openSheet, setOpenSheet] = useState<'duplicate' | 'void' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const actions = compact<SheetAction | false>([
    document.status !== 'draft' && {
      label: 'Revise',
      description: 'Start a new revision and keep this one',
      icon: 'file-edit-outline',
      onPress: reviseAction.run,
    },
    document.type === 'dampSurvey' &&
      document.status !== 'void' && {
        label: 'Create certificate from this survey',
        description: 'Carries over the customer, rooms and plans',
        icon: 'shield-check-outline',
        onPress: createCertificateAction.run,
      },
    {
      label: 'Duplicate',
      description: 'Start another job from this one',
      icon: 'content-copy',
      onPress: () => setOpenSheet('duplicate'),
    },
    document.status === 'issued' && {
      label: 'Void',
      description: 'Withdraw it and keep the record',
      icon: 'cancel',
      onPress: () => setOpenSheet('void'),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ]);

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={formatDocumentTitle(document)}
        actions={actions}
      />
      <DuplicateDocumentSheet
        isOpen={openSheet === 'duplicate'}
        onClose={closeSheet}
        document={document}
        onDuplicated={(documentId) => navigation.replace('Editor', { documentId })}
      />
      <DeleteDocumentSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        document={document}
        onDeleted={navigation.goBack}
      />
      {openSheet === 'void' && <VoidSheet onClose={closeSheet} />}
    </>
  );
}
