import { joinParts } from '@/domain/format/text';
import { EQUIPMENT_KIND_LABELS, type Equipment } from './schema';

export function formatMakeAndModel({ make, model }: Pick<Equipment, 'make' | 'model'>): string {
  return joinParts([make, model], ' ');
}

export function formatEquipmentName(equipment: Equipment): string {
  return formatMakeAndModel(equipment) || EQUIPMENT_KIND_LABELS[equipment.kind];
}
