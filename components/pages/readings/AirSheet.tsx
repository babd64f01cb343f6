import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import type { OutsideAir, RoomAir } from '@/domain/condensation/schema';
import { AirFields } from './AirFields';

interface AirSheetProps {
  title: string;
  subtitle: string;
  air: OutsideAir | RoomAir;
  /** Called on each keystroke, so only invalid text is ever unsaved. */
  onChange(changes: Partial<RoomAir>): void;
  onClose(): void;
  children?: ReactNode;
}

export function AirSheet({ air, onChange, children, ...sheetProps }: AirSheetProps): ReactElement {
  const [validityByName, setValidityByName] = useState<Record<string, boolean>>({});

  function changeField(name: keyof RoomAir, value: number | null, isValid: boolean): void {
    setValidityByName({ ...validityByName, [name]: isValid });
    onChange({ [name]: value });
  }

  return (
    <Sheet
      {...sheetProps}
      isOpen
      hasUnsavedChanges={Object.values(validityByName).includes(false)}
      footer={<Button isSubmit label="Done" onPress={sheetProps.onClose} />}
    >
      <AirFields air={air} onChange={changeField} />
      {children}
    </Sheet>
  );
}
