import { type ReactElement, useRef } from 'react';
import { Card } from '@/components/common/Card';
import type { FieldHandle } from '@/components/common/InputField';
import { TextField } from '@/components/common/TextField';
import type { FormValues } from '@/components/common/useFormValues';
import { getEngineerNameError } from '@/domain/company/profileForm';
import type { Engineer } from '@/domain/company/schema';

export function EngineerCard({ form }: { form: FormValues<Engineer> }): ReactElement {
  const { values, updateValues } = form;
  const qualificationRef = useRef<FieldHandle>(null);

  return (
    <Card title="Engineer or surveyor">
      <TextField
        label="Engineer name"
        value={values.name}
        onChangeText={(name) => updateValues({ name })}
        error={getEngineerNameError(values.name)}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => qualificationRef.current?.focus()}
      />
      <TextField
        ref={qualificationRef}
        label="Qualification"
        hint="Optional. Printed beside your name."
        value={values.qualification}
        onChangeText={(qualification) => updateValues({ qualification })}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </Card>
  );
}
