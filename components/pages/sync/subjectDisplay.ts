import type { IconName } from '@/components/common/Icon';
import { DOCUMENT_ICONS } from '@/components/pages/documents/documentDisplay';
import { EQUIPMENT_ICONS } from '@/components/pages/equipment/equipmentDisplay';
import type { ConflictSubject } from '@/domain/sync/conflicts';

const SETTING_ICONS = {
  company: 'domain',
  engineer: 'account-hard-hat-outline',
  template: 'text-box-outline',
  phrase: 'comment-text-outline',
  priceItem: 'currency-gbp',
} as const;

export function getSubjectIcon({ kind, value }: ConflictSubject): IconName {
  if (kind === 'document') return DOCUMENT_ICONS[value.type];
  return kind === 'equipment' ? EQUIPMENT_ICONS[value.kind] : SETTING_ICONS[kind];
}
