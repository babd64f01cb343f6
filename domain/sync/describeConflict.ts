import { DOCUMENT_TYPES } from '@/domain/document/documentTypes';
import { formatEquipmentName } from '@/domain/equipment/formatEquipmentName';
import { formatCount, joinParts } from '@/domain/format/text';
import type { ConflictSubject, ConflictView } from './conflicts';

/** A conflict in the user's words. */
export interface ConflictText {
  /** Names the record. */
  title: string;
  /** Says in one line what happened. */
  summary: string;
  /** Says what sync did, and what the user may want to do. */
  explanation: string;
}

export function getSubjectName({ kind, value }: ConflictSubject): string {
  switch (kind) {
    case 'document':
      return value.reference;
    case 'company':
      return 'Company profile';
    case 'engineer':
      return 'Engineer details';
    case 'template':
      return `${DOCUMENT_TYPES[value.id].label} wording`;
    case 'equipment':
      return formatEquipmentName(value);
    case 'phrase':
      return 'Saved phrase';
    case 'priceItem':
      return value.description;
  }
}

function isIssued(subject: ConflictSubject): boolean {
  return subject.kind === 'document' && subject.value.status !== 'draft';
}

function describeCopy([original, copy]: ConflictSubject[]): Omit<ConflictText, 'title'> {
  if (isIssued(copy)) {
    return {
      summary: 'Issued on two devices',
      explanation:
        'This was issued on two devices before they synced. Both PDFs are kept under the same reference. Void the one that no longer applies.',
    };
  }
  if (isIssued(original)) {
    return {
      summary: `Its draft is kept as ${getSubjectName(copy)}`,
      explanation: `This was issued on one device while another held a different draft of it. The issued document is unchanged, and that draft is now ${getSubjectName(copy)}.`,
    };
  }
  return {
    summary: 'Changed on two devices',
    explanation: `This was changed on two devices before they synced, so both versions are kept. Compare them, then ${original.kind === 'equipment' ? 'archive' : 'delete'} the one you don’t need.`,
  };
}

function describeDetail({ detail, subjects }: ConflictView): Omit<ConflictText, 'title'> {
  switch (detail.type) {
    case 'copied':
      return describeCopy(subjects);
    case 'replaced':
      return {
        summary: 'Choose which version to use',
        explanation: 'Your devices had different versions. Choose the one to use on all of them.',
      };
    case 'recovered':
      return {
        summary: 'Recovered from an unfinished upload',
        explanation: joinParts(
          [
            'Your other device didn’t finish uploading this, so it has been saved as a copy.',
            detail.missingPhotoCount > 0 &&
              `${formatCount(detail.missingPhotoCount, 'photo is', 'photos are')} missing.`,
            detail.isUnsigned && 'It’s now a draft, and needs signing again.',
          ],
          ' ',
        ),
      };
    case 'deletionReverted':
      return {
        summary: 'Deleted on one device, but kept',
        explanation:
          'This was deleted on one device, but changed or restored on another, so it has been kept. Delete it again if you don’t need it.',
      };
    case 'renumbered':
      return {
        summary: `Renumbered from ${detail.previousReference}`,
        explanation: `Another of your devices had also used ${detail.previousReference}, so this draft has a new reference. Nothing else in it has changed.`,
      };
    case 'duplicateReference':
      return {
        summary: 'Reference used twice',
        explanation:
          'These were issued on different devices before they synced. An issued reference never changes, so both are kept and marked in your list.',
      };
    case 'voidedTwice':
      return {
        summary: 'Voided on two devices',
        explanation: `This was voided on two devices, and it can show only one reason. The other reason was “${detail.otherReason}”.`,
      };
  }
}

export function describeConflict(conflict: ConflictView): ConflictText {
  const [subject] = conflict.subjects;
  const address = subject.kind === 'document' && subject.value.propertyLine1;
  return {
    title: joinParts([getSubjectName(subject), address], ' · '),
    ...describeDetail(conflict),
  };
}
