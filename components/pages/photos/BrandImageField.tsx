import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FieldFrame } from '@/components/common/FieldFrame';
import { IconButton } from '@/components/common/IconButton';
import { RemoveButton } from '@/components/common/RemoveButton';
import { Sheet } from '@/components/common/Sheet';
import { useServices } from '@/components/hooks/useServices';
import { useColors } from '@/components/theme/useColors';
import { FIXED_COLORS, RADII, SPACING } from '@/constants/theme';
import type { PendingProfileForm } from '@/domain/company/profileForm';
import type { PickedImage } from '@/services/device/imagePicker';
import type { BrandImageKind } from '@/services/media/imageStorage';
import { ImageSourceButtons } from './ImageSourceButtons';

interface BrandImageFieldProps {
  label: string;
  kind: BrandImageKind;
  /** The path of a stored image. */
  value: string | null;
  onChange(path: string | null): void;
  profileForm: PendingProfileForm;
}

export function BrandImageField({
  label,
  kind,
  value,
  onChange,
  profileForm,
}: BrandImageFieldProps): ReactElement {
  const { files, media } = useServices();
  const colors = useColors();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const actionLabel = `${value === null ? 'Add' : 'Change'} ${kind}`;
  const chooseSource = (): void => setIsChoosingSource(true);

  async function storeImage([image]: PickedImage[]): Promise<void> {
    onChange(await media.storeBrandImage(image.uri, kind));
    setIsChoosingSource(false);
  }

  return (
    <FieldFrame label={label}>
      {value === null ? (
        <Button
          label={actionLabel}
          icon="image-plus-outline"
          variant="tonal"
          isCompact
          onPress={chooseSource}
        />
      ) : (
        <View style={styles.row}>
          <View
            accessible
            role="img"
            aria-label={`Your ${kind}`}
            style={[styles.preview, { borderColor: colors.border }]}
          >
            <Image
              source={{ uri: files.getUri(value) }}
              contentFit="contain"
              cachePolicy="memory"
              style={styles.image}
            />
          </View>
          <IconButton
            icon="pencil-outline"
            variant="tonal"
            accessibilityLabel={actionLabel}
            onPress={chooseSource}
          />
          <RemoveButton accessibilityLabel={`Remove ${kind}`} onPress={() => onChange(null)} />
        </View>
      )}
      <Sheet
        isOpen={isChoosingSource}
        onClose={() => setIsChoosingSource(false)}
        title={actionLabel}
        subtitle="A white or transparent background prints best."
      >
        <ImageSourceButtons
          target={null}
          profileForm={profileForm}
          selectionLimit={1}
          onPicked={storeImage}
        />
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // White in both themes, like the page that the image prints on.
  preview: {
    flex: 1,
    height: 80,
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.field,
    backgroundColor: FIXED_COLORS.white,
  },
  image: { flex: 1 },
});
