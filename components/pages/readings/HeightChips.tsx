import { useState, type ReactElement } from 'react';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { formatHeight } from '@/domain/readings/formatReading';
import { STANDARD_HEIGHTS_MM } from '@/domain/readings/heights';
import { HeightSheet } from './HeightSheet';

interface HeightChipsProps {
  value: number | null;
  onChange(heightMm: number | null): void;
}

/** A height is optional, so pressing the selected standard height clears it. */
export function HeightChips({ value, onChange }: HeightChipsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = value !== null && !STANDARD_HEIGHTS_MM.includes(value);

  return (
    <>
      {/* The key resets the scroll position, which brings a custom height into view. */}
      <PillRow key={String(isCustom)} isScrollable>
        {isCustom && (
          <Pill isSelected label={formatHeight(value)} onPress={() => setIsSheetOpen(true)} />
        )}
        {STANDARD_HEIGHTS_MM.map((heightMm) => (
          <Pill
            key={heightMm}
            role="radio"
            label={heightMm === STANDARD_HEIGHTS_MM.at(-1) ? `${heightMm} mm` : String(heightMm)}
            accessibilityLabel={`${heightMm} mm`}
            isSelected={heightMm === value}
            onPress={() => onChange(heightMm === value ? null : heightMm)}
          />
        ))}
        {!isCustom && (
          <Pill
            label="Other"
            accessibilityLabel="Other height"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </PillRow>
      {isSheetOpen && (
        <HeightSheet
          initialHeightMm={isCustom ? value : null}
          onSave={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
