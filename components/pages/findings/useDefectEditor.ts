import { useCallback, useState } from 'react';
import { useServices } from '@/components/hooks/useServices';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { createDefect, isDefectEmpty } from '@/domain/findings/createDefect';
import type { DefectLocation } from '@/domain/findings/defectLocation';

interface DefectEditor {
  openDefectId: string | null;
  openDefect(defectId: string): void;
  addDefect(location: Partial<DefectLocation>): void;
  closeDefect(): void;
}

/**
 * A new defect joins the document before its sheet opens, so that its text is autosaved and its
 * photos have an owner if the app is killed behind the camera. Closing removes one that is empty.
 */
export function useDefectEditor(): DefectEditor {
  const { createId, editorSession } = useServices();
  const { getDocument, saveItem } = useDocumentActions();
  const [openDefectId, setOpenDefectId] = useState<string | null>(null);

  function addDefect(location: Partial<DefectLocation>): void {
    const defect = createDefect(createId(), location);
    if (openDefectId === null && saveItem('defects', defect)) setOpenDefectId(defect.id);
  }

  const closeDefect = useCallback((): void => {
    const document = getDocument();
    const defect = document.defects.find(({ id }) => id === openDefectId);
    setOpenDefectId(null);
    if (defect && isDefectEmpty(defect, document.photos)) {
      editorSession.editOpenDocument(document.id, {
        kind: 'removeItem',
        list: 'defects',
        id: defect.id,
      });
    }
  }, [editorSession, getDocument, openDefectId]);

  return { openDefectId, openDefect: setOpenDefectId, addDefect, closeDefect };
}
