import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { Columns } from '@/components/common/Columns';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/common/TextField';
import { useDocument } from '@/components/pages/editor/useDocument';
import { EquipmentPickerSheet } from '@/components/pages/equipment/EquipmentPickerSheet';
import { useColors } from '@/components/theme/useColors';
import { SPACING } from '@/constants/theme';
import { listOptions } from '@/domain/primitives';
import { listRoomOptions } from '@/domain/rooms/roomOptions';
import { formatFanName } from '@/domain/ventilation/formatAirflow';
import { hasTerminalList } from '@/domain/ventilation/requiredRates';
import { INSTALL_TYPE_LABELS, type Fan } from '@/domain/ventilation/schema';

interface FanDetailFieldsProps {
  fan: Fan;
  onChange(changes: Partial<Fan>): void;
}

export function FanDetailFields({ fan, onChange }: FanDetailFieldsProps): ReactElement {
  const colors = useColors();
  const rooms = useDocument((document) => document.rooms);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectRoom(roomId: string): void {
    const room = rooms.find(({ id }) => id === roomId);
    if (room) onChange({ roomId, location: room.name });
  }

  return (
    <>
      <View style={[styles.heading, { borderColor: colors.border }]}>
        <AppText role="heading" variant="bodyStrong">
          Fan details
        </AppText>
        <Button
          isCompact
          variant="text"
          icon="toolbox-outline"
          label="From Equipment"
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <Columns>
        <TextField
          label="Make"
          autoCapitalize="words"
          autoCorrect={false}
          value={fan.make}
          onChangeText={(make) => onChange({ make, equipmentId: null })}
        />
        <TextField
          label="Model"
          autoCorrect={false}
          value={fan.model}
          onChangeText={(model) => onChange({ model, equipmentId: null })}
        />
      </Columns>
      <TextField
        label="Location"
        placeholder={hasTerminalList(fan) ? 'For example, loft' : formatFanName(fan)}
        value={fan.location}
        onChangeText={(location) => onChange({ location })}
      />
      {rooms.length > 0 && (
        <ChoiceChips
          label="Rooms of this document"
          isLabelHidden
          isScrollable
          options={listRoomOptions(rooms)}
          value={fan.roomId}
          onChange={selectRoom}
        />
      )}
      <SegmentedControl
        label="Install type"
        options={listOptions(INSTALL_TYPE_LABELS)}
        value={fan.installType}
        onChange={(installType) => onChange({ installType })}
      />
      <EquipmentPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Fan"
        kinds={['fan']}
        selectedId={fan.equipmentId}
        onSelect={({ id, make, model }) => onChange({ equipmentId: id, make, model })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
    marginBottom: -SPACING.md,
    borderTopWidth: 1,
  },
});
