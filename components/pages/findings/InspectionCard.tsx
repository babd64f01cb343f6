import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { TextField } from '@/components/common/TextField';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { PhraseField } from '@/components/pages/phrases/PhraseField';
import { hasTerm, toggleTerm } from '@/domain/findings/termList';
import { isBlank } from '@/domain/format/text';
import { listKeys } from '@/domain/primitives';

const FIELDS = {
  purpose: {
    label: 'Purpose',
    placeholder: 'Who instructed it, and why',
    terms: [
      'Pre-purchase',
      'Lender’s request',
      'Reported damp',
      'Reported mould',
      'End of tenancy',
    ],
  },
  weather: {
    label: 'Weather',
    placeholder: 'On the day',
    terms: ['Dry', 'Raining', 'Showers', 'Overcast', 'Cold', 'After heavy rain'],
  },
  occupancy: {
    label: 'Occupancy',
    placeholder: 'At the time of the visit',
    terms: ['Occupied', 'Vacant', 'Tenanted', 'Furnished', 'Unfurnished'],
  },
  construction: {
    label: 'Construction',
    placeholder: 'Age, type and walls',
    terms: [
      'Terraced',
      'Semi-detached',
      'Detached',
      'Flat',
      'Solid brick',
      'Cavity walls',
      'Stone',
      'Timber floors',
      'Solid floors',
    ],
  },
};

function InspectionField({
  name,
  isReadOnly,
}: {
  name: keyof typeof FIELDS;
  isReadOnly: boolean;
}): ReactElement {
  const { label, placeholder, terms } = FIELDS[name];
  const value = useDocument(({ inspection }) => inspection[name]);
  const { updateGroup } = useDocumentActions();
  const setValue = (text: string): boolean => updateGroup('inspection', { [name]: text });

  if (isReadOnly) return <DetailRow label={label} value={value} />;

  return (
    <>
      <TextField
        multiline
        minLineCount={1}
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={setValue}
      />
      <PillRow isScrollable>
        {terms.map((term) => (
          <Pill
            key={term}
            role="checkbox"
            label={term}
            isSelected={hasTerm(value, term)}
            onPress={() => setValue(toggleTerm(value, term))}
          />
        ))}
      </PillRow>
    </>
  );
}

function LimitationsField({ isReadOnly }: { isReadOnly: boolean }): ReactElement {
  const value = useDocument(({ inspection }) => inspection.limitations);
  const { updateGroup } = useDocumentActions();

  return (
    <PhraseField
      label="Limitations"
      category="limitation"
      placeholder="What couldn’t be seen or tested"
      isReadOnly={isReadOnly}
      value={value}
      onChangeText={(limitations) => updateGroup('inspection', { limitations })}
    />
  );
}

export function InspectionCard(): ReactElement | null {
  const isReadOnly = useIsReadOnly();
  const isOmitted = useDocument(
    ({ inspection }) => isReadOnly && Object.values(inspection).every(isBlank),
  );

  if (isOmitted) return null;

  return (
    <Card title="Inspection details">
      {listKeys(FIELDS).map((name) => (
        <InspectionField key={name} name={name} isReadOnly={isReadOnly} />
      ))}
      <LimitationsField isReadOnly={isReadOnly} />
    </Card>
  );
}
