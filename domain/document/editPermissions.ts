import { LIMITS } from '@/constants/limits';
import { formatCount } from '@/domain/format/text';
import type { DocumentEdit, ListName } from './edits';
import { findSignature } from './issueRequirements';
import type { Document } from './schema';

const CONTACT_FIELDS = ['customerPhone', 'customerEmail'];

const LIST_LIMITS: Record<ListName, { maxCount: number; noun: string }> = {
  rooms: { maxCount: LIMITS.roomCount, noun: 'room' },
  readings: { maxCount: LIMITS.readingCount, noun: 'reading' },
  defects: { maxCount: LIMITS.defectCount, noun: 'finding' },
  fans: { maxCount: LIMITS.fanCount, noun: 'fan' },
  treatments: { maxCount: LIMITS.treatmentCount, noun: 'treatment' },
  costLines: { maxCount: LIMITS.costLineCount, noun: 'cost line' },
  photos: { maxCount: LIMITS.photoCount, noun: 'photo' },
};

/** Returns true when `document` is issued, void or signed by the customer. */
export function isContentLocked(document: Document): boolean {
  return document.status !== 'draft' || findSignature(document, 'customer') !== undefined;
}

export function isFieldEditable(document: Document, fieldName: string): boolean {
  if (document.status !== 'draft') return false;
  const customerSignature = findSignature(document, 'customer');
  return (
    !customerSignature ||
    [...CONTACT_FIELDS, ...customerSignature.editableFields].includes(fieldName)
  );
}

function isAllowedAfterCustomerSignature(document: Document, edit: DocumentEdit): boolean {
  if (edit.kind === 'updateFields') {
    return Object.keys(edit.changes).every((name) => isFieldEditable(document, name));
  }
  return edit.kind === 'addSignature' || edit.kind === 'removeSignature';
}

/** Returns the reason, in the user's words, why `edit` cannot be applied, or null when it can. */
export function getEditRefusal(document: Document, edit: DocumentEdit): string | null {
  if (document.status !== 'draft') return 'This document has been issued, so it can’t be changed.';
  if (isContentLocked(document) && !isAllowedAfterCustomerSignature(document, edit)) {
    return 'The customer has signed this document. Tap Edit to change it.';
  }
  if (edit.kind === 'saveItem' || edit.kind === 'restoreItem') {
    const { maxCount, noun } = LIST_LIMITS[edit.list];
    const items = document[edit.list];
    const itemId = edit.kind === 'saveItem' ? edit.item.id : edit.id;
    if (items.length >= maxCount && !items.some(({ id }) => id === itemId)) {
      return `A document can hold up to ${formatCount(maxCount, noun)}.`;
    }
  }
  return null;
}
