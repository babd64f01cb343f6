import { pick } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { NumberField } from '@/components/common/NumberField';
import type { Option } from '@/components/common/types';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { LIMITS } from '@/constants/limits';
import { describeGuarantee } from '@/domain/treatments/guarantee';
import { USUAL_GUARANTEE_YEARS } from '@/domain/treatments/presets';

type Period = number | 'none' | 'other';

const PERIOD_OPTIONS: Option<Period>[] = [
  { value: 'none', label: 'None' },
  ...USUAL_GUARANTEE_YEARS.map((years) => ({ value: years, label: `${years} years` })),
  { value: 'other', label: 'Other' },
];

function PeriodFields({ years }: { years: number | null }): ReactElement {
  const { updateGroup } = useDocumentActions();
  const [isTyped, setIsTyped] = useState(years !== null && !USUAL_GUARANTEE_YEARS.includes(years));
  const setYears = (guaranteeYears: number | null): boolean =>
    updateGroup('certificate', { guaranteeYears });

  function selectPeriod(period: Period): void {
    setIsTyped(period === 'other');
    if (period !== 'other') setYears(period === 'none' ? null : period);
  }

  return (
    <>
      <ChoiceChips
        label="Guarantee period"
        isLabelHidden
        options={PERIOD_OPTIONS}
        value={isTyped ? 'other' : (years ?? 'none')}
        onChange={selectPeriod}
      />
      {isTyped && (
        <NumberField
          label="Length of guarantee"
          suffix="years"
          decimalPlaces={0}
          min={1}
          max={LIMITS.guaranteeYears}
          value={years}
          onChange={setYears}
        />
      )}
    </>
  );
}

export function GuaranteeCard(): ReactElement | null {
  const guarantee = useDocument(({ certificate }) =>
    pick(certificate, ['completionDate', 'guaranteeYears']),
  );
  const isReadOnly = useIsReadOnly();
  const description = describeGuarantee(guarantee);
  if (isReadOnly && description === null) return null;

  return (
    <Card title="Guarantee">
      {!isReadOnly && <PeriodFields years={guarantee.guaranteeYears} />}
      {description !== null && (
        <Banner tone="success" icon="shield-check-outline" title={description} />
      )}
    </Card>
  );
}
