import type { ReactElement } from 'react';
import { ActionSheet } from '@/components/common/ActionSheet';
import { formatCount } from '@/domain/format/text';
import type { ReadingLocation } from '@/domain/moisture/locations';
import { formatLocationName } from '@/domain/readings/formatReading';

interface LocationMenuProps {
  location: ReadingLocation;
  onAddReading(): void;
  onPlace(): void;
  onRename(): void;
  onClose(): void;
}

export function LocationMenu({
  location,
  onAddReading,
  onPlace,
  onRename,
  onClose,
}: LocationMenuProps): ReactElement {
  return (
    <ActionSheet
      isOpen
      title={formatLocationName(location)}
      subtitle={`Pin ${location.number} · ${formatCount(location.readings.length, 'reading')}`}
      onClose={onClose}
      actions={[
        { label: 'Add a reading here', icon: 'plus', onPress: onAddReading },
        { label: 'Place on plan', icon: 'map-marker-outline', onPress: onPlace },
        { label: 'Rename location', icon: 'pencil-outline', onPress: onRename },
      ]}
    />
  );
}
