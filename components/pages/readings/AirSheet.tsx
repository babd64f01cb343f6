import type { ReactElement, ReactNode } from 'react';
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
  return (
    <Sheet
      {...sheetProps}
      isOpen
      footer={<Button isSubmit label="Done" onPress={sheetProps.onClose} />}
    >
      <AirFields air={air} onChange={onChange} />
      {children}
    </Sheet>
  );
}
