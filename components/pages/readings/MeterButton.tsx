import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { EquipmentPickerSheet } from '@/components/pages/equipment/EquipmentPickerSheet';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '@/constants/theme';
import { formatEquipmentName } from '@/domain/equipment/formatEquipmentName';
import type { Equipment } from '@/domain/equipment/schema';

interface MeterButtonProps {
  meterId: string | null;
  /** Called once the picked meter is the document's meter. */
  onChange(meterId: string): void;
}

export function MeterButton({ meterId, onChange }: MeterButtonProps): ReactElement {
  const { selectEquipment } = useDocumentActions();
  const meter = useDocument(({ equipment }) => equipment.find(({ id }) => id === meterId));
  const inspectionDate = useDocument((document) => document.inspectionDate);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = meter ? formatEquipmentName(meter) : 'Choose meter';

  function selectMeter(equipment: Equipment): void {
    if (selectEquipment('meterId', equipment)) onChange(equipment.id);
  }

  return (
    <>
      <Touchable
        aria-label={meter ? `Meter: ${label}` : label}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <Icon name="gauge" size={20} color="accent" />
        <AppText
          variant="label"
          color="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {meter?.model || label}
        </AppText>
      </Touchable>
      <EquipmentPickerSheet
        isOpen={isPickerOpen}
        title="Damp meter"
        kinds={['dampMeter']}
        selectedId={meterId}
        date={inspectionDate}
        onSelect={selectMeter}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '42%',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
