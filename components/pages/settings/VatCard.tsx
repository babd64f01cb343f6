import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { NumberField } from '@/components/common/NumberField';
import { RowList } from '@/components/common/RowList';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextField } from '@/components/common/TextField';
import type { FormValues } from '@/components/common/useFormValues';
import { type CompanyValues, getVatDefaults } from '@/domain/company/profileForm';
import { VAT_RATE_RULES } from '@/domain/costs/inputRules';
import { getVatNumberWarning } from '@/domain/input/vatNumber';

const REGISTRATION_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export function VatCard({ form }: { form: FormValues<CompanyValues> }): ReactElement {
  const { values, updateValues } = form;

  return (
    <Card title="VAT">
      <SegmentedControl
        label="Are you VAT registered?"
        options={REGISTRATION_OPTIONS}
        value={values.isVatRegistered}
        onChange={(isVatRegistered) => updateValues(getVatDefaults(isVatRegistered))}
        error={values.isVatRegistered === null ? 'Choose Yes or No' : null}
        hint={values.isVatRegistered === false ? 'New estimates won’t include VAT.' : undefined}
      />
      {values.isVatRegistered && (
        <>
          <TextField
            label="VAT number"
            value={values.vatNumber}
            onChangeText={(vatNumber) => updateValues({ vatNumber })}
            warning={getVatNumberWarning(values.vatNumber)}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <NumberField
            label="Default VAT rate"
            suffix="%"
            isRequired
            {...VAT_RATE_RULES}
            value={values.defaultVatRatePercent}
            onChange={(defaultVatRatePercent) => updateValues({ defaultVatRatePercent })}
          />
          <RowList>
            <SwitchRow
              label="Show VAT number"
              description="Print it on your documents"
              value={values.showVatNumber}
              onChange={(showVatNumber) => updateValues({ showVatNumber })}
            />
          </RowList>
        </>
      )}
    </Card>
  );
}
