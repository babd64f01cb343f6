import type { Equipment } from '@/domain/equipment/schema';
import { normalizePostcode } from '@/domain/input/normalizePostcode';
import { reconcileMarkers } from '@/domain/moisture/reconcileMarkers';
import type { Signature } from '@/domain/signatures/schema';
import type { DocumentEdit, EquipmentSlot, ListName } from './edits';
import { listMissingFields } from './issueRequirements';
import { removeDanglingLinks, removeUnusedEquipment, restoreLinks } from './links';
import type { CollectionItem, Document, DocumentFields } from './schema';

type ListEdit = Extract<DocumentEdit, { list: ListName }>;
type ListItem = CollectionItem<ListName>;

function upsertItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  if (!items.some(({ id }) => id === item.id)) return [...items, item];
  return items.map((existingItem) => (existingItem.id === item.id ? item : existingItem));
}

/** Returns `items` with `item` at `index` and nowhere else. */
function insertItem(items: ListItem[], item: ListItem | undefined, index: number): ListItem[] {
  if (item === undefined) return items;
  const otherItems = items.filter(({ id }) => id !== item.id);
  return [...otherItems.slice(0, index), item, ...otherItems.slice(index)];
}

function editItems(items: ListItem[], edit: ListEdit): ListItem[] {
  switch (edit.kind) {
    case 'saveItem':
      return upsertItem(items, edit.item);
    case 'updateItem':
      return items.map((item) =>
        item.id === edit.id ? ({ ...item, ...edit.changes } as ListItem) : item,
      );
    case 'moveItem':
      return insertItem(
        items,
        items.find(({ id }) => id === edit.id),
        Math.max(0, edit.toIndex),
      );
    case 'removeItem':
      return items.filter(({ id }) => id !== edit.id);
    case 'restoreItem': {
      const sourceItems = edit.source[edit.list];
      const index = sourceItems.findIndex(({ id }) => id === edit.id);
      return insertItem(items, sourceItems[index], index);
    }
  }
}

function applyListEdit(document: Document, edit: ListEdit): Document {
  let result: Document = { ...document, [edit.list]: editItems(document[edit.list], edit) };
  if (edit.kind === 'restoreItem') result = restoreLinks(result, edit.list, edit.id, edit.source);
  // `updateItem` runs on each keystroke and removes nothing, so it skips the scan of every link.
  if (edit.kind !== 'updateItem') result = removeUnusedEquipment(removeDanglingLinks(result));
  return edit.list === 'rooms' || edit.list === 'readings' ? reconcileMarkers(result) : result;
}

function updateFields(document: Document, changes: Partial<DocumentFields>): Document {
  if (changes.postcode === undefined) return { ...document, ...changes };
  return {
    ...document,
    ...changes,
    postcode: normalizePostcode(changes.postcode) ?? changes.postcode,
  };
}

/** Readings that were recorded before any meter was picked are assigned to the picked meter. */
function selectEquipment(document: Document, slot: EquipmentSlot, equipment: Equipment): Document {
  const readings =
    slot === 'meterId'
      ? document.readings.map((reading) =>
          reading.equipmentId === null ? { ...reading, equipmentId: equipment.id } : reading,
        )
      : document.readings;
  return removeUnusedEquipment({
    ...document,
    [slot]: equipment.id,
    equipment: upsertItem(document.equipment, equipment),
    readings,
  });
}

function omitSignature({ signatures }: Document, role: Signature['role']): Signature[] {
  return signatures.filter((signature) => signature.role !== role);
}

/** Returns `document` with `edit` applied. Callers check `getEditRefusal` first. */
export function applyEdit(document: Document, edit: DocumentEdit): Document {
  switch (edit.kind) {
    case 'updateFields':
      return updateFields(document, edit.changes);
    case 'updateGroup':
      return { ...document, [edit.group]: { ...document[edit.group], ...edit.changes } };
    case 'selectEquipment':
      return selectEquipment(document, edit.slot, edit.equipment);
    case 'addSignature': {
      const { role } = edit.signature;
      const signature = {
        ...edit.signature,
        editableFields: role === 'customer' ? listMissingFields(document) : [],
      };
      return { ...document, signatures: [...omitSignature(document, role), signature] };
    }
    case 'removeSignature':
      return { ...document, signatures: omitSignature(document, edit.role) };
    default:
      return applyListEdit(document, edit);
  }
}
