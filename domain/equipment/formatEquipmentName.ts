import { joinParts } from '@/domain/format/text';
import { EQUIPMENT_KIND_LABELS, type Equipment } from './schema';

export function formatEquipmentName({ make, model, kind }: Equipment): string {
  return joinParts([make, model], ' ') || EQUIPMENT_KIND_LABELS[kind];
}
