import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/common/ListRow';
import { StatusChip } from '@/components/common/StatusChip';
import { SPACING } from '@/constants/theme';
import { isCalibrationOverdue } from '@/domain/equipment/calibration';
import { formatEquipmentName } from '@/domain/equipment/formatEquipmentName';
import type { Equipment } from '@/domain/equipment/schema';
import { describeEquipment, EQUIPMENT_ICONS } from './equipmentDisplay';

interface EquipmentRowProps {
  equipment: Equipment;
  /** The date on which the calibration's age is judged. */
  date: string;
  isSelected?: boolean;
  onPress?(): void;
}

export function EquipmentRow({ equipment, date, ...rowProps }: EquipmentRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      icon={EQUIPMENT_ICONS[equipment.kind]}
      iconTone={equipment.archived ? 'neutral' : 'accent'}
      title={formatEquipmentName(equipment)}
      subtitle={describeEquipment(equipment)}
    >
      {!equipment.archived && isCalibrationOverdue(equipment, date) && (
        <View style={styles.warning}>
          <StatusChip tone="warning" icon="alert-outline" label="Calibration overdue" />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', marginTop: SPACING.xs },
});
