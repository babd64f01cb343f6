import { uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { TextPromptSheet } from '@/components/common/TextPromptSheet';

const COMMON_MATERIALS = ['Plaster', 'Timber', 'Brick', 'Plasterboard', 'Stone', 'Concrete'];
const VISIBLE_CHIP_COUNT = 3;

interface MaterialChipsProps {
  value: string;
  onChange(material: string): void;
}

/** A material is optional, so pressing the selected one clears it. */
export function MaterialChips({ value, onChange }: MaterialChipsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A carried-over or typed material that would be scrolled out of view moves to the front.
  const isInView = value === '' || COMMON_MATERIALS.slice(0, VISIBLE_CHIP_COUNT).includes(value);
  const [firstMaterial, setFirstMaterial] = useState(isInView ? COMMON_MATERIALS[0] : value);

  function saveTypedMaterial(material: string): void {
    setFirstMaterial(material);
    onChange(material);
  }

  return (
    <>
      <PillRow key={firstMaterial} isScrollable>
        {uniq([firstMaterial, ...COMMON_MATERIALS]).map((material) => (
          <Pill
            key={material}
            role="radio"
            label={material}
            isSelected={material === value}
            onPress={() => onChange(material === value ? '' : material)}
          />
        ))}
        <Pill
          label="Other"
          accessibilityLabel="Other material"
          onPress={() => setIsSheetOpen(true)}
        />
      </PillRow>
      {isSheetOpen && (
        <TextPromptSheet
          title="Other material"
          label="Material"
          initialText=""
          requiredMessage="Enter a material"
          onSave={saveTypedMaterial}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
