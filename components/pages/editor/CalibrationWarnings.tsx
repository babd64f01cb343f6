import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { listOverdueEquipment } from '@/domain/document/issueRequirements';
import { formatEquipmentName } from '@/domain/equipment/formatEquipmentName';
import { useDocument } from './useDocument';

export function CalibrationWarnings(): ReactElement[] {
  return useDocument(listOverdueEquipment).map((equipment) => (
    <Banner
      key={equipment.id}
      tone="warning"
      title={`${formatEquipmentName(equipment)} was last calibrated over 12 months ago`}
      detail="You can still issue."
    />
  ));
}
