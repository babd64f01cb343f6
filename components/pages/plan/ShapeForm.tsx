import { chunk } from 'es-toolkit';
import { type ReactElement, useRef, useState } from 'react';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { Columns } from '@/components/common/Columns';
import type { FieldHandle } from '@/components/common/InputField';
import { NumberField } from '@/components/common/NumberField';
import { drawRoom } from '@/domain/plan/drawing/drawRoom';
import type { Plan } from '@/domain/plan/schema';
import {
  createShapePlan,
  getShapeFieldError,
  SHAPE_FIELD_LABELS,
  SHAPE_FIELDS,
  SHAPE_LABELS,
  type ShapeField,
  type ShapeKind,
  type ShapeLengths,
} from '@/domain/plan/shapeInput';
import { LENGTH_RULES } from '@/domain/plan/shapes';
import { listOptions } from '@/domain/primitives';
import { FittedDrawing } from './FittedDrawing';

const PREVIEW_HEIGHT_PT = 190;

interface ShapeFormProps {
  /** `plan` is null until the lengths are complete. `hasInput` is true when any has been typed. */
  onChange(plan: Plan | null, hasInput: boolean): void;
  /** Without it, a form whose lengths are all blank is valid. */
  isRequired?: boolean;
  initialShape?: ShapeKind;
}

/** A blank field is undefined in `lengths`, and one with invalid text is null. */
function hasAnyInput(shape: ShapeKind, lengths: ShapeLengths): boolean {
  return SHAPE_FIELDS[shape].some((field) => lengths[field] !== undefined);
}

export function ShapeForm({
  onChange,
  isRequired,
  initialShape = 'rectangle',
}: ShapeFormProps): ReactElement {
  const [shape, setShape] = useState(initialShape);
  const [lengths, setLengths] = useState<ShapeLengths>({});
  const fieldHandles = useRef<Partial<Record<ShapeField, FieldHandle | null>>>({});
  const fields = SHAPE_FIELDS[shape];
  const plan = createShapePlan(shape, lengths);
  const areLengthsRequired = isRequired || hasAnyInput(shape, lengths);

  function updateForm(nextShape: ShapeKind, nextLengths: ShapeLengths): void {
    setShape(nextShape);
    setLengths(nextLengths);
    onChange(createShapePlan(nextShape, nextLengths), hasAnyInput(nextShape, nextLengths));
  }

  return (
    <>
      <ChoiceChips
        label="Shape"
        options={listOptions(SHAPE_LABELS)}
        value={shape}
        onChange={(nextShape) => updateForm(nextShape, lengths)}
      />
      {chunk(fields, 2).map((row) => (
        <Columns key={row[0]}>
          {row.map((field) => {
            const nextField: ShapeField | undefined = fields[fields.indexOf(field) + 1];
            return (
              <NumberField
                key={field}
                ref={(handle) => {
                  fieldHandles.current[field] = handle;
                }}
                label={SHAPE_FIELD_LABELS[field]}
                suffix="m"
                placeholder={areLengthsRequired ? undefined : 'Optional'}
                {...LENGTH_RULES}
                isRequired={areLengthsRequired}
                value={lengths[field] ?? null}
                error={getShapeFieldError(field, lengths)}
                returnKeyType={nextField ? 'next' : 'done'}
                submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
                onSubmitEditing={() => nextField && fieldHandles.current[nextField]?.focus()}
                onChange={(value, isValid) =>
                  updateForm(shape, { ...lengths, [field]: isValid ? (value ?? undefined) : null })
                }
              />
            );
          })}
        </Columns>
      ))}
      {plan && shape !== 'rectangle' && (
        <FittedDrawing
          accessibilityLabel="Preview of the room’s shape"
          createDrawing={(width) =>
            drawRoom(
              { readings: [], equipment: [] },
              { plan },
              { width, height: PREVIEW_HEIGHT_PT },
            )
          }
        />
      )}
    </>
  );
}
