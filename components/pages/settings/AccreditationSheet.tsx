import type { ReactElement } from 'react';
import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { SheetButtonRow } from '@/components/common/SheetButtonRow';
import { TextField } from '@/components/common/TextField';
import { useFormValues } from '@/components/common/useFormValues';
import { BrandImageField } from '@/components/pages/photos/BrandImageField';
import type { PendingProfileForm } from '@/domain/company/profileForm';
import type { Accreditation } from '@/domain/company/schema';
import { isBlank } from '@/domain/format/text';

const BLANK_ACCREDITATION: Accreditation = { name: '', badgePath: null };

interface AccreditationSheetProps {
  /** Undefined for a new accreditation. */
  accreditation: Accreditation | undefined;
  /** Returns the enclosing form as it would be with `accreditation` saved. */
  getProfileForm(accreditation: Accreditation): PendingProfileForm;
  onSave(accreditation: Accreditation): void;
  onRemove(): void;
  onClose(): void;
}

/** Open while mounted. */
export function AccreditationSheet({
  accreditation,
  getProfileForm,
  onSave,
  onRemove,
  onClose,
}: AccreditationSheetProps): ReactElement {
  const { values, updateValues, hasChanges } = useFormValues(accreditation ?? BLANK_ACCREDITATION);

  return (
    <Sheet
      isOpen
      title={accreditation ? 'Edit accreditation' : 'New accreditation'}
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
      footer={
        <SheetButtonRow
          submitLabel="Done"
          onSubmit={() => onSave({ ...values, name: values.name.trim() })}
        >
          {accreditation && (
            <IconButton
              icon="trash-can-outline"
              variant="danger"
              accessibilityLabel="Remove accreditation"
              onPress={onRemove}
            />
          )}
        </SheetButtonRow>
      }
    >
      <TextField
        label="Name"
        hint="The body or scheme, and your membership number."
        value={values.name}
        onChangeText={(name) => updateValues({ name })}
        error={isBlank(values.name) ? 'Enter the accreditation’s name' : null}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BrandImageField
        label="Badge"
        kind="badge"
        value={values.badgePath}
        onChange={(badgePath) => updateValues({ badgePath })}
        profileForm={getProfileForm(values)}
      />
    </Sheet>
  );
}
