import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useServices } from '@/components/hooks/useServices';
import { listKeys } from '@/domain/primitives';
import type { PickedImage } from '@/services/device/imagePicker';
import type { ImageSource, PickOptions } from '@/services/media/mediaService';

const SOURCE_BUTTONS = {
  camera: { label: 'Take photo', icon: 'camera-outline' },
  library: { label: 'From library', icon: 'image-multiple-outline' },
} as const;

const DENIAL_NOTICES = {
  camera: { title: 'Camera access is off', detail: 'You can still choose from your library.' },
  library: { title: 'Photo library access is off', detail: 'You can still take a photo.' },
  both: {
    title: 'Camera and library access are off',
    detail: 'Allow either one to add a picture.',
  },
};

interface ImageSourceButtonsProps extends PickOptions {
  onPicked(images: PickedImage[]): Promise<void>;
}

/** Offers the camera and the library. A denied source gives way to a link to the app's settings. */
export function ImageSourceButtons({
  onPicked,
  ...pickOptions
}: ImageSourceButtonsProps): ReactElement {
  const { device, media } = useServices();
  const [deniedSources, setDeniedSources] = useState<ImageSource[]>([]);
  const allowedSources = listKeys(SOURCE_BUTTONS).filter(
    (source) => !deniedSources.includes(source),
  );

  const pickAction = useAsyncAction(async (source: ImageSource) => {
    const result = await media.pickImages(source, pickOptions);
    if (result.status === 'picked') await onPicked(result.images);
    if (result.status === 'denied') {
      setDeniedSources((sources) => [...sources, source]);
      AccessibilityInfo.announceForAccessibility(DENIAL_NOTICES[source].title);
    }
  });

  async function openSettings(): Promise<void> {
    await device.systemLinks.openAppSettings();
    setDeniedSources([]);
  }

  return (
    <>
      {deniedSources.length > 0 && (
        <Banner
          {...DENIAL_NOTICES[allowedSources.length === 0 ? 'both' : deniedSources[0]]}
          tone="warning"
          action={{ label: 'Settings', onPress: openSettings }}
        />
      )}
      {allowedSources.length > 0 && (
        <Columns>
          {allowedSources.map((source) => (
            <Button
              key={source}
              {...SOURCE_BUTTONS[source]}
              variant="tonal"
              isCompact
              onPress={() => pickAction.run(source)}
            />
          ))}
        </Columns>
      )}
    </>
  );
}
