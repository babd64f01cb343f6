import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { Sheet } from '@/components/common/Sheet';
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
        <Columns>
          {accreditation && <Button label="Remove" variant="danger" onPress={onRemove} />}
          <Button
            isSubmit
            label="Done"
            onPress={() => onSave({ ...values, name: values.name.trim() })}
          />
        </Columns>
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
