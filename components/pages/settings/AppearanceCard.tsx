import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useAppearance } from '@/components/theme/useAppearance';
import { APPEARANCES } from '@/domain/settings/appearance';

const APPEARANCE_OPTIONS = APPEARANCES.map((value) => ({ value, label: capitalize(value) }));

export function AppearanceCard(): ReactElement {
  const { appearance, setAppearance } = useAppearance();
  const saveAction = useAsyncAction(setAppearance);

  return (
    <Card title="Appearance">
      <SegmentedControl
        label="Appearance"
        isLabelHidden
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={saveAction.run}
      />
    </Card>
  );
}
