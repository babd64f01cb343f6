import { isEqual } from 'es-toolkit';
import { type ReactElement, useRef } from 'react';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { DateField } from '@/components/common/DateField';
import { FormSection } from '@/components/common/FormSection';
import type { FieldHandle } from '@/components/common/InputField';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { TextField } from '@/components/common/TextField';
import type { FormValues } from '@/components/common/useFormValues';
import { useToday } from '@/components/hooks/useToday';
import { isCalibrationOverdue } from '@/domain/equipment/calibration';
import {
  convertToEquipment,
  type EquipmentValues,
  getEquipmentNameError,
  needsCalibration,
  RELATIVE_THRESHOLD_PRESETS,
} from '@/domain/equipment/equipmentForm';
import { EQUIPMENT_KIND_LABELS, type EquipmentKind } from '@/domain/equipment/schema';
import { ThresholdFields } from './ThresholdFields';

interface EquipmentFieldsProps {
  form: FormValues<EquipmentValues>;
  /** The kinds on offer. With only one, no choice is shown. */
  kinds: readonly EquipmentKind[];
}

export function EquipmentFields({
  form: { values, updateValues },
  kinds,
}: EquipmentFieldsProps): ReactElement {
  const today = useToday();
  const modelRef = useRef<FieldHandle>(null);
  const serialRef = useRef<FieldHandle>(null);
  const isOverdue = isCalibrationOverdue(convertToEquipment(values), today);

  return (
    <>
      <FormSection>
        {kinds.length > 1 && (
          <ChoiceChips
            label="Type"
            options={kinds.map((kind) => ({ value: kind, label: EQUIPMENT_KIND_LABELS[kind] }))}
            value={values.kind}
            onChange={(kind) => updateValues({ kind })}
          />
        )}
        <TextField
          label="Make"
          value={values.make}
          onChangeText={(make) => updateValues({ make })}
          error={getEquipmentNameError(values)}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => modelRef.current?.focus()}
        />
        <TextField
          ref={modelRef}
          label="Model"
          value={values.model}
          onChangeText={(model) => updateValues({ model })}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => serialRef.current?.focus()}
        />
        <TextField
          ref={serialRef}
          label="Serial number"
          value={values.serial}
          onChangeText={(serial) => updateValues({ serial })}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormSection>
      {needsCalibration(values.kind) && (
        <FormSection title="Calibration">
          <DateField
            label="Calibration date"
            value={values.calibrationDate}
            maximumDate={today}
            warning={isOverdue ? 'Over 12 months ago. You can still use it' : null}
            onChange={(calibrationDate) => updateValues({ calibrationDate })}
            onClear={() => updateValues({ calibrationDate: null })}
          />
          <TextField
            label="Certificate reference"
            value={values.calibrationCertRef}
            onChangeText={(calibrationCertRef) => updateValues({ calibrationCertRef })}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </FormSection>
      )}
      {values.kind === 'dampMeter' && (
        <>
          <FormSection title="%WME thresholds" subtitle="These mark a reading Dry, At risk or Wet.">
            <ThresholdFields
              scale="percentWME"
              thresholds={values.wmeThresholds}
              onChange={(wmeThresholds) => updateValues({ wmeThresholds })}
            />
          </FormSection>
          <FormSection
            title="Relative thresholds"
            subtitle="Check a preset against your meter’s manual. With none, a relative reading is only a number."
          >
            <PillRow>
              {RELATIVE_THRESHOLD_PRESETS.map(({ label, thresholds }) => (
                <Pill
                  key={label}
                  role="radio"
                  label={label}
                  isSelected={isEqual(thresholds, values.relativeThresholds)}
                  onPress={() => updateValues({ relativeThresholds: thresholds })}
                />
              ))}
            </PillRow>
            <ThresholdFields
              scale="relative"
              thresholds={values.relativeThresholds}
              onChange={(relativeThresholds) => updateValues({ relativeThresholds })}
            />
          </FormSection>
        </>
      )}
    </>
  );
}
