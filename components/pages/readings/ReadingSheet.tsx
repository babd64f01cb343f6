import type { Reading } from '@/domain/moisture/schema';

interface ReadingSheetProps {
  roomId: string;
  reading?: Reading;
  initialLocation?: string;
  onSaved?(reading: Reading): void;
  onClose(): void;
}

export function ReadingSheet(_props: ReadingSheetProps): null {
  return null;
}
