import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import type { CollectionItem, Document } from '@/domain/document/schema';
import { useDocument } from './useDocument';
import { useDocumentActions } from './useDocumentActions';

const ITEM_NAMES = { costLines: 'Line', fans: 'Fan', treatments: 'Treatment' } as const;
type EditableList = keyof typeof ITEM_NAMES;

export interface ItemEditor<Item> {
  item: Item;
  itemName: string;
  isNew: boolean;
  hasChanges: boolean;
  updateItem(changes: Partial<Item>): void;
  /** Returns false when the document refuses the item. */
  saveItem(): boolean;
  discardChanges(): void;
  removeItem(): void;
}

/**
 * Edits one item of the open document. Each change goes straight into the draft, so autosave covers
 * a half-filled sheet. A new item joins the draft on its first change.
 */
export function useItemEditor<List extends EditableList>(
  list: List,
  initialItem: CollectionItem<List>,
): ItemEditor<CollectionItem<List>> {
  const actions = useDocumentActions();
  const findItem = (document: Document): CollectionItem<List> | undefined =>
    document[list].find(({ id }) => id === initialItem.id);
  const storedItem = useDocument(findItem);
  const [isNew] = useState(storedItem === undefined);
  const item = storedItem ?? initialItem;
  const itemName = ITEM_NAMES[list];
  const hasChanges = !isEqual(item, initialItem);

  return {
    item,
    itemName,
    isNew,
    hasChanges,
    updateItem(changes) {
      if (findItem(actions.getDocument())) actions.updateItem(list, item.id, changes);
      else actions.saveItem(list, { ...initialItem, ...changes });
    },
    saveItem: () => actions.saveItem(list, item),
    discardChanges() {
      if (isNew && storedItem) actions.removeItem(list, item.id, `${itemName} discarded`);
      if (!isNew && hasChanges) actions.saveItem(list, initialItem);
    },
    removeItem: () => void actions.removeItem(list, item.id, `${itemName} removed`),
  };
}
