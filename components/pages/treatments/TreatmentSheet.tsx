import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { Columns } from '@/components/common/Columns';
import { NumberField } from '@/components/common/NumberField';
import { TextField } from '@/components/common/TextField';
import { ItemSheet } from '@/components/pages/editor/ItemSheet';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useItemEditor } from '@/components/pages/editor/useItemEditor';
import { LIMITS } from '@/constants/limits';
import { isBlank } from '@/domain/format/text';
import { listRoomOptions } from '@/domain/rooms/roomOptions';
import { TREATMENT_METHODS } from '@/domain/treatments/presets';
import type { Treatment } from '@/domain/treatments/schema';

const METRE_RULES = { suffix: 'm', decimalPlaces: 2, min: 0.01 };

interface TreatmentSheetProps {
  initialTreatment: Treatment;
  onClose(): void;
}

export function TreatmentSheet({ initialTreatment, onClose }: TreatmentSheetProps): ReactElement {
  const rooms = useDocument((document) => document.rooms);
  const editor = useItemEditor('treatments', initialTreatment);
  const { item: treatment, updateItem } = editor;

  /** The room names the area, unless the user has typed a name of their own. */
  function selectRoom(roomId: string): void {
    const room = rooms.find(({ id }) => id === roomId);
    const isAreaTyped =
      !isBlank(treatment.area) && !rooms.some(({ name }) => name === treatment.area);
    if (room) updateItem({ roomId, area: isAreaTyped ? treatment.area : room.name });
  }

  /** A product that was carried over from the previous treatment belongs to that method only. */
  function selectMethod(method: string): void {
    const isProductCarriedOver = editor.isNew && treatment.product === initialTreatment.product;
    const shouldClearProduct = isProductCarriedOver && method !== initialTreatment.method;
    updateItem({ method, product: shouldClearProduct ? '' : treatment.product });
  }

  return (
    <ItemSheet editor={editor} onClose={onClose}>
      <TextField
        label="Area treated"
        placeholder="For example, living room, front wall"
        value={treatment.area}
        onChangeText={(area) => updateItem({ area })}
        error={isBlank(treatment.area) ? 'Say where the work was done' : null}
      />
      {rooms.length > 0 && (
        <ChoiceChips
          label="Room"
          isLabelHidden
          isScrollable
          options={listRoomOptions(rooms)}
          value={treatment.roomId}
          onChange={selectRoom}
        />
      )}
      <TextField
        label="Method"
        value={treatment.method}
        onChangeText={(method) => updateItem({ method })}
        error={isBlank(treatment.method) ? 'Choose or type what was done' : null}
      />
      <ChoiceChips
        label="Usual methods"
        isLabelHidden
        isScrollable
        options={TREATMENT_METHODS}
        value={treatment.method}
        onChange={selectMethod}
      />
      <TextField
        label="Product"
        autoCorrect={false}
        value={treatment.product}
        onChangeText={(product) => updateItem({ product })}
      />
      <Columns>
        <NumberField
          {...METRE_RULES}
          label="Length"
          max={LIMITS.treatmentLengthM}
          value={treatment.lengthM}
          onChange={(lengthM) => updateItem({ lengthM })}
        />
        <NumberField
          {...METRE_RULES}
          label="Replaster height"
          max={LIMITS.replasterHeightM}
          value={treatment.replasterHeightM}
          onChange={(replasterHeightM) => updateItem({ replasterHeightM })}
        />
      </Columns>
    </ItemSheet>
  );
}
