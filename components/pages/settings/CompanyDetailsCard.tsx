import { type ReactElement, useRef } from 'react';
import { Card } from '@/components/common/Card';
import type { FieldHandle } from '@/components/common/InputField';
import { TextField } from '@/components/common/TextField';
import type { FormValues } from '@/components/common/useFormValues';
import { LIMITS } from '@/constants/limits';
import { type CompanyValues, getCompanyNameError } from '@/domain/company/profileForm';
import { getEmailError, getPhoneError } from '@/domain/input/contactChecks';

export function CompanyDetailsCard({ form }: { form: FormValues<CompanyValues> }): ReactElement {
  const { values, updateValues } = form;
  const addressRef = useRef<FieldHandle>(null);
  const emailRef = useRef<FieldHandle>(null);

  return (
    <Card title="Company">
      <TextField
        label="Company name"
        value={values.name}
        onChangeText={(name) => updateValues({ name })}
        error={getCompanyNameError(values.name)}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
        returnKeyType="next"
        onSubmitEditing={() => addressRef.current?.focus()}
      />
      <TextField
        ref={addressRef}
        label="Address"
        multiline
        minLineCount={2}
        maxLength={LIMITS.shortTextLength}
        value={values.address}
        onChangeText={(address) => updateValues({ address })}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="street-address"
      />
      <TextField
        label="Phone"
        value={values.phone}
        onChangeText={(phone) => updateValues({ phone })}
        warning={getPhoneError(values.phone)}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="next"
        onSubmitEditing={() => emailRef.current?.focus()}
      />
      <TextField
        ref={emailRef}
        label="Email"
        value={values.email}
        onChangeText={(email) => updateValues({ email })}
        error={getEmailError(values.email)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Card>
  );
}
