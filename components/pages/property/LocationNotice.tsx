import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { useServices } from '@/components/hooks/useServices';
import type { LocationResult } from '@/services/location/locationService';

const NOTICES: Record<LocationResult['status'], { title: string; detail?: string }> = {
  found: { title: 'Address found', detail: 'Check the house number.' },
  approximate: {
    title: 'Your location is only approximate',
    detail: 'Enter the street and postcode by hand.',
  },
  denied: { title: 'Location off – enter address by hand' },
  timeout: { title: 'Couldn’t find your location – enter address by hand' },
  noSignal: {
    title: 'Address lookup needs signal',
    detail: 'Your position is saved. Enter the address by hand.',
  },
  noAddress: {
    title: 'No address found here',
    detail: 'Your position is saved. Enter the address by hand.',
  },
};

export function LocationNotice({ status }: { status: LocationResult['status'] }): ReactElement {
  const { systemLinks } = useServices().device;

  return (
    <Banner
      {...NOTICES[status]}
      tone={status === 'found' ? 'success' : 'warning'}
      action={
        status === 'denied'
          ? { label: 'Settings', onPress: () => systemLinks.openAppSettings() }
          : undefined
      }
    />
  );
}
