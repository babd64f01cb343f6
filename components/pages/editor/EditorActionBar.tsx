import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { useValidateForm } from '@/components/common/Form';
import { showToast } from '@/components/common/showToast';
import { useServices } from '@/components/hooks/useServices';
import { ActionBar } from '@/components/layout/ActionBar';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { listMissingRequirements } from '@/domain/document/issueRequirements';
import { IssueSheet } from './IssueSheet';
import { useDocumentFields } from './useDocument';
import { useDocumentActions } from './useDocumentActions';
import { useOpenNewDraft } from './useOpenNewDraft';

export function EditorActionBar(): ReactElement {
  const navigation = useAppNavigation();
  const { drafts, editorSession } = useServices();
  const { id, status } = useDocumentFields('id', 'status');
  const { getDocument } = useDocumentActions();
  const validateForm = useValidateForm();
  const reviseAction = useOpenNewDraft(drafts.reviseDocument);
  const [isIssueSheetOpen, setIsIssueSheetOpen] = useState(false);

  async function saveDraft(): Promise<void> {
    await editorSession.saveOpenDocument();
    showToast({ message: 'Draft saved', tone: 'success' });
  }

  /** A field with invalid text is stored as blank, so it must be corrected before it is printed. */
  function openIssueSheet(): void {
    const hasMissingRequirements = listMissingRequirements(getDocument()).length > 0;
    if (hasMissingRequirements || validateForm()) setIsIssueSheetOpen(true);
  }

  function openPreview(): void {
    Keyboard.dismiss();
    navigation.navigate('Preview', { documentId: id });
  }

  return (
    <ActionBar isRow>
      {status === 'draft' ? (
        <>
          <Button label="Save" variant="text" onPress={saveDraft} />
          <Button
            label="Preview PDF"
            variant="tonal"
            onPress={openPreview}
            style={styles.wideButton}
          />
          <Button label="Issue" onPress={openIssueSheet} style={styles.mainButton} />
        </>
      ) : (
        <>
          <Button
            label="Revise"
            variant="tonal"
            icon="file-edit-outline"
            onPress={reviseAction.run}
            style={styles.wideButton}
          />
          <Button
            label="View PDF"
            icon="file-pdf-box"
            onPress={openPreview}
            style={styles.wideButton}
          />
        </>
      )}
      {isIssueSheetOpen && <IssueSheet onClose={() => setIsIssueSheetOpen(false)} />}
    </ActionBar>
  );
}

const styles = StyleSheet.create({ wideButton: { flexGrow: 1 }, mainButton: { flexGrow: 4 } });
