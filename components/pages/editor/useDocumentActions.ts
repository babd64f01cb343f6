import { useMemo } from 'react';
import { showToast } from '@/components/common/showToast';
import { useServices } from '@/components/hooks/useServices';
import type {
  DocumentEdit,
  EquipmentSlot,
  FieldGroupName,
  ListName,
} from '@/domain/document/edits';
import type { CollectionItem, Document, DocumentFields } from '@/domain/document/schema';
import type { Equipment } from '@/domain/equipment/schema';
import type { SignatureRole } from '@/domain/signatures/schema';
import type { Services } from '@/services/createServices';
import { describeError } from '@/services/errors';
import { selectEditorDocument, useDocument } from './useDocument';

/** Each edit returns false, and shows the reason in a toast, when the document refuses it. */
export interface DocumentActions {
  /** Returns the current document without subscribing to it. For event handlers. */
  getDocument(): Document;
  updateFields(changes: Partial<DocumentFields>): boolean;
  updateGroup<Group extends FieldGroupName>(
    group: Group,
    changes: Partial<DocumentFields[Group]>,
  ): boolean;
  /** Replaces the item with the same id, or appends `item`. */
  saveItem<List extends ListName>(list: List, item: CollectionItem<List>): boolean;
  updateItem<List extends ListName>(
    list: List,
    id: string,
    changes: Partial<CollectionItem<List>>,
  ): boolean;
  moveItem(list: ListName, id: string, toIndex: number): boolean;
  /** Removes the item and shows `message` in a toast that offers Undo. */
  removeItem(list: Exclude<ListName, 'rooms'>, id: string, message: string): boolean;
  /** Removes the room with its plan and readings, and unlinks its photos and findings. No Undo. */
  removeRoom(id: string): boolean;
  selectEquipment(slot: EquipmentSlot, equipment: Equipment): boolean;
  removeSignature(role: SignatureRole): boolean;
}

function createDocumentActions(
  { editorSession, store }: Services,
  documentId: string,
): DocumentActions {
  const getDocument = (): Document => selectEditorDocument(store.getState());

  function submitEdit(edit: DocumentEdit): boolean {
    try {
      editorSession.editOpenDocument(documentId, edit);
      return true;
    } catch (error) {
      showToast({ message: describeError(error), tone: 'error' });
      return false;
    }
  }

  return {
    getDocument,
    updateFields: (changes) => submitEdit({ kind: 'updateFields', changes }),
    updateGroup: (group, changes) => submitEdit({ kind: 'updateGroup', group, changes }),
    saveItem: (list, item) => submitEdit({ kind: 'saveItem', list, item }),
    updateItem: (list, id, changes) => submitEdit({ kind: 'updateItem', list, id, changes }),
    moveItem: (list, id, toIndex) => submitEdit({ kind: 'moveItem', list, id, toIndex }),
    removeItem(list, id, message) {
      const source = getDocument();
      if (!submitEdit({ kind: 'removeItem', list, id })) return false;
      const restoreItem = (): void => void submitEdit({ kind: 'restoreItem', list, id, source });
      showToast({ message, action: { label: 'Undo', onPress: restoreItem } });
      return true;
    },
    removeRoom: (id) => submitEdit({ kind: 'removeItem', list: 'rooms', id }),
    selectEquipment: (slot, equipment) => submitEdit({ kind: 'selectEquipment', slot, equipment }),
    removeSignature: (role) => submitEdit({ kind: 'removeSignature', role }),
  };
}

export function useDocumentActions(): DocumentActions {
  const services = useServices();
  const documentId = useDocument(({ id }) => id);
  return useMemo(() => createDocumentActions(services, documentId), [services, documentId]);
}
