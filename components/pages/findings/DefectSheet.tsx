import { useIsFocused } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { RemoveButton } from '@/components/common/RemoveButton';
import { Sheet } from '@/components/common/Sheet';
import { SheetButtonRow } from '@/components/common/SheetButtonRow';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { getDefectTerms } from '@/domain/findings/defectTerms';
import { DefectForm } from './DefectForm';

interface DefectSheetProps {
  defectId: string;
  onClose(): void;
}

export const DefectSheet = memo(function DefectSheet({
  defectId,
  onClose,
}: DefectSheetProps): ReactElement {
  // Sheets draw above the navigator, so this one hides while one of its photos is being viewed.
  const isFocused = useIsFocused();
  const { noun } = useDocument(({ type }) => getDefectTerms(type));
  const { removeItem } = useDocumentActions();

  function removeDefect(): void {
    if (removeItem('defects', defectId, `${upperFirst(noun)} removed`)) onClose();
  }

  return (
    <Sheet
      isOpen={isFocused}
      title={upperFirst(noun)}
      onClose={onClose}
      footer={
        <SheetButtonRow submitLabel="Done" onSubmit={onClose}>
          <RemoveButton accessibilityLabel={`Remove ${noun}`} onPress={removeDefect} />
        </SheetButtonRow>
      }
    >
      <DefectForm defectId={defectId} />
    </Sheet>
  );
});
