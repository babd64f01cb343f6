import type { ReactElement } from 'react';
import { SelectField } from '@/components/common/SelectField';
import { ItemSheet } from '@/components/pages/editor/ItemSheet';
import { useItemEditor } from '@/components/pages/editor/useItemEditor';
import { listOptions } from '@/domain/primitives';
import { changeFanSystem } from '@/domain/ventilation/editFan';
import { getFanResult } from '@/domain/ventilation/results';
import { FAN_SYSTEM_LABELS, type Fan } from '@/domain/ventilation/schema';
import { AirflowResultChip } from './AirflowResultChip';
import { FanDetailFields } from './FanDetailFields';
import { TerminalSections } from './TerminalSections';

interface FanSheetProps {
  initialFan: Fan;
  onClose(): void;
}

export function FanSheet({ initialFan, onClose }: FanSheetProps): ReactElement {
  const editor = useItemEditor('fans', initialFan);
  const { item: fan, updateItem } = editor;
  const result = getFanResult(fan);

  return (
    <ItemSheet
      editor={editor}
      headerAction={result !== 'incomplete' && <AirflowResultChip result={result} />}
      onClose={onClose}
    >
      <SelectField
        label="System"
        options={listOptions(FAN_SYSTEM_LABELS)}
        value={fan.system}
        onChange={(system) => updateItem(changeFanSystem(fan, system))}
      />
      <TerminalSections fan={fan} onChange={(airflowReadings) => updateItem({ airflowReadings })} />
      <FanDetailFields fan={fan} onChange={updateItem} />
    </ItemSheet>
  );
}
