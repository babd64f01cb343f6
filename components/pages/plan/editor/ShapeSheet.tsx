import { type ReactElement, useState } from 'react';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { ShapeForm } from '@/components/pages/plan/ShapeForm';
import type { Plan } from '@/domain/plan/schema';
import type { ShapeKind } from '@/domain/plan/shapeInput';

interface ShapeSheetProps {
  initialShape: ShapeKind;
  onCreate(plan: Plan): void;
  onClose(): void;
}

export function ShapeSheet({ initialShape, onCreate, onClose }: ShapeSheetProps): ReactElement {
  const [form, setForm] = useState<{ plan: Plan | null; hasInput: boolean }>({
    plan: null,
    hasInput: false,
  });

  return (
    <Sheet
      isOpen
      title="Room size"
      hasUnsavedChanges={form.hasInput}
      onClose={onClose}
      footer={
        <Button isSubmit label="Create plan" onPress={() => form.plan && onCreate(form.plan)} />
      }
    >
      <ShapeForm
        isRequired
        initialShape={initialShape}
        onChange={(plan, hasInput) => setForm({ plan, hasInput })}
      />
    </Sheet>
  );
}
