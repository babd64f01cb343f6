import { useState, type Dispatch, type SetStateAction } from 'react';
import { useServices } from '@/components/hooks/useServices';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import type { Reading } from '@/domain/moisture/schema';
import {
  completeDraft,
  createDraftFromReading,
  createNextDraft,
  hasDraftChanged,
  validateDraftValue,
  type ReadingDraft,
} from '@/domain/readings/readingDraft';

export interface ReadingDraftOptions {
  roomId: string;
  /** The reading to edit. Without it, the draft is a new reading. */
  reading?: Reading;
  /** Replaces the location that would carry over from the room's last reading. */
  initialLocation?: string;
  /** Called for each reading, once it is in the document. */
  onSaved?(reading: Reading): void;
}

interface ReadingDraftState {
  draft: ReadingDraft;
  setDraft: Dispatch<SetStateAction<ReadingDraft>>;
  hasChanges: boolean;
  /** Returns null when the draft has no valid value or the document refuses the reading. */
  saveDraft(): Reading | null;
  startNextDraft(): void;
}

export function useReadingDraft({
  roomId,
  reading,
  initialLocation,
  onSaved,
}: ReadingDraftOptions): ReadingDraftState {
  const { createId, device } = useServices();
  const { getDocument, saveItem } = useDocumentActions();
  const [initialDraft, setInitialDraft] = useState(() =>
    reading
      ? createDraftFromReading(reading)
      : createNextDraft(getDocument(), { id: createId(), roomId, location: initialLocation }),
  );
  const [draft, setDraft] = useState(initialDraft);

  function saveDraft(): Reading | null {
    const { value } = validateDraftValue(draft);
    if (value === null) return null;
    const takenAt = reading?.takenAt ?? device.clock.getCurrentTime().toISOString();
    const savedReading = completeDraft(draft, { value, takenAt }, getDocument().readings);
    if (!saveItem('readings', savedReading)) return null;
    device.haptics.playSnap();
    onSaved?.(savedReading);
    return savedReading;
  }

  function startNextDraft(): void {
    const nextDraft = createNextDraft(getDocument(), { id: createId(), roomId });
    setInitialDraft(nextDraft);
    setDraft(nextDraft);
  }

  return {
    draft,
    setDraft,
    hasChanges: hasDraftChanged(draft, initialDraft),
    saveDraft,
    startNextDraft,
  };
}
