import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { showToast } from '@/components/common/showToast';
import type { FormValues } from '@/components/common/useFormValues';
import { useServices } from '@/components/hooks/useServices';
import { LIMITS } from '@/constants/limits';
import { FIXED_COLORS, RADII, SIZES } from '@/constants/theme';
import type { CompanyValues } from '@/domain/company/profileForm';
import type { Accreditation, Engineer } from '@/domain/company/schema';
import { AccreditationSheet } from './AccreditationSheet';

interface AccreditationsCardProps {
  form: FormValues<CompanyValues>;
  /** The unsaved engineer of the same screen, if it has one. */
  engineer: Engineer | null;
}

export function AccreditationsCard({ form, engineer }: AccreditationsCardProps): ReactElement {
  const { accreditations } = form.values;
  const { files } = useServices();
  // An index equal to the list's length adds an accreditation.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function spliceAccreditations(index: number, replacements: Accreditation[]): Accreditation[] {
    return [...accreditations.slice(0, index), ...replacements, ...accreditations.slice(index + 1)];
  }

  function replaceAccreditation(index: number, replacements: Accreditation[]): void {
    form.updateValues({ accreditations: spliceAccreditations(index, replacements) });
    setEditedIndex(null);
  }

  function removeAccreditation(index: number): void {
    replaceAccreditation(index, []);
    showToast({
      message: 'Accreditation removed',
      action: { label: 'Undo', onPress: () => form.updateValues({ accreditations }) },
    });
  }

  return (
    <Card title="Accreditations" subtitle="Memberships and schemes for your letterhead.">
      {accreditations.length > 0 && (
        <RowList>
          {accreditations.map(({ name, badgePath }, index) => (
            <ListRow
              key={index}
              title={name || 'Unnamed accreditation'}
              icon="certificate-outline"
              leading={
                badgePath && (
                  <Image
                    source={{ uri: files.getUri(badgePath) }}
                    contentFit="contain"
                    style={styles.badge}
                  />
                )
              }
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </RowList>
      )}
      {accreditations.length < LIMITS.accreditationCount ? (
        <Button
          isCompact
          variant="tonal"
          icon="plus"
          label="Add accreditation"
          onPress={() => setEditedIndex(accreditations.length)}
        />
      ) : (
        <AppText variant="detail" color="textSecondary">
          A letterhead holds up to {LIMITS.accreditationCount}. Remove one to add another.
        </AppText>
      )}
      {editedIndex !== null && (
        <AccreditationSheet
          accreditation={accreditations[editedIndex]}
          getProfileForm={(accreditation) => ({
            company: {
              ...form.values,
              accreditations: spliceAccreditations(editedIndex, [accreditation]),
            },
            engineer,
            badgeIndex: editedIndex,
          })}
          onSave={(accreditation) => replaceAccreditation(editedIndex, [accreditation])}
          onRemove={() => removeAccreditation(editedIndex)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: SIZES.tile,
    height: SIZES.tile,
    borderRadius: RADII.chip,
    backgroundColor: FIXED_COLORS.white,
  },
});
