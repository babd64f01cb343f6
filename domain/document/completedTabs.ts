import { isBlank } from '@/domain/format/text';
import { DOCUMENT_TYPES, type EditorTab } from './documentTypes';
import { listMissingRequirements, REQUIREMENTS } from './issueRequirements';
import type { Document } from './schema';

const CONTENT_CHECKS: Record<EditorTab, (document: Document) => boolean> = {
  Property: ({ propertyLine1 }) => !isBlank(propertyLine1),
  Rooms: ({ rooms }) => rooms.length > 0,
  Readings: ({ readings }) => readings.length > 0,
  Findings: ({ defects, findings, recommendations }) =>
    defects.length > 0 || !isBlank(findings) || !isBlank(recommendations),
  Treatments: ({ treatments }) => treatments.length > 0,
  Ventilation: ({ fans }) => fans.length > 0,
  Costs: ({ costLines }) => costLines.length > 0,
  Photos: ({ photos }) => photos.length > 0,
  Signatures: ({ signatures }) => signatures.length > 0,
};

/** Returns the tabs of a draft that have content and hold nothing that blocks issuing. */
export function listCompletedTabs(document: Document): EditorTab[] {
  if (document.status !== 'draft') return [];
  const blockedTabs = listMissingRequirements(document).map((name) => REQUIREMENTS[name].tab);
  return DOCUMENT_TYPES[document.type].tabs.filter(
    (tab) => !blockedTabs.includes(tab) && CONTENT_CHECKS[tab](document),
  );
}
