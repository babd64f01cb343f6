import type { Equipment } from '@/domain/equipment/schema';
import type { Signature } from '@/domain/signatures/schema';
import type { CollectionItem, CollectionName, Document, DocumentFields } from './schema';

/** The fields whose value is an object that is edited one property at a time. */
export type FieldGroupName =
  'inspection' | 'outsideAir' | 'exteriorChecklist' | 'certificate' | 'ventilation';

/** Signatures and equipment have rules of their own, and therefore edits of their own. */
export type ListName = Exclude<CollectionName, 'signatures' | 'equipment'>;

export type EquipmentSlot = 'meterId' | 'instrumentId';

/** One change to a draft, as plain data. `applyEdit` applies it. */
export type DocumentEdit =
  | { kind: 'updateFields'; changes: Partial<DocumentFields> }
  | { kind: 'updateGroup'; group: FieldGroupName; changes: Partial<DocumentFields[FieldGroupName]> }
  /** Replaces the item with the same id, or appends `item`. */
  | { kind: 'saveItem'; list: ListName; item: CollectionItem<ListName> }
  | { kind: 'updateItem'; list: ListName; id: string; changes: Partial<CollectionItem<ListName>> }
  | { kind: 'moveItem'; list: ListName; id: string; toIndex: number }
  /** Also removes or unlinks whatever refers to the item. */
  | { kind: 'removeItem'; list: ListName; id: string }
  /** Reverses `removeItem`. `source` is the document as it was before the removal. */
  | { kind: 'restoreItem'; list: ListName; id: string; source: Document }
  /** Copies `equipment` into the document, replacing an earlier copy, and selects it for `slot`. */
  | { kind: 'selectEquipment'; slot: EquipmentSlot; equipment: Equipment }
  /** Replaces the signature of the same role. */
  | { kind: 'addSignature'; signature: Omit<Signature, 'editableFields'> }
  | { kind: 'removeSignature'; role: Signature['role'] };
