import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/components/common/Button';
import { DiscardChangesSheet } from '@/components/common/DiscardChangesSheet';
import { RemoveButton } from '@/components/common/RemoveButton';
import { Sheet } from '@/components/common/Sheet';
import { SheetButtonRow } from '@/components/common/SheetButtonRow';
import { useDocument } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import type { Reading } from '@/domain/moisture/schema';
import { formatReading } from '@/domain/readings/formatReading';
import { MeterButton } from './MeterButton';
import { ReadingForm } from './ReadingForm';
import { useReadingDraft, type ReadingDraftOptions } from './useReadingDraft';

interface ReadingSheetProps extends ReadingDraftOptions {
  /** Offers "Place on plan" for an existing reading. Called after it is saved and `onClose`. */
  onPlace?(reading: Reading): void;
  onClose(): void;
}

/** Adds readings one after another, or edits one. It is open while it is mounted. */
export function ReadingSheet({ onPlace, onClose, ...options }: ReadingSheetProps): ReactElement {
  const { roomId, reading } = options;
  const { removeItem } = useDocumentActions();
  const roomName = useDocument(({ rooms }) => rooms.find(({ id }) => id === roomId)?.name);
  const roomReadings = useDocument(({ readings }) =>
    readings.filter((item) => item.roomId === roomId),
  );
  const { draft, setDraft, hasChanges, saveDraft, startNextDraft } = useReadingDraft(options);
  const [confirmation, setConfirmation] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasValue = draft.valueText !== '';

  function saveAndContinue(): void {
    const savedReading = saveDraft();
    if (savedReading === null) return;
    const message = `Saved ${formatReading(savedReading)}`;
    AccessibilityInfo.announceForAccessibility(message);
    setConfirmation(message);
    startNextDraft();
  }

  function saveAndClose(onClosed?: (reading: Reading) => void): void {
    const savedReading = saveDraft();
    if (savedReading === null) return;
    onClose();
    onClosed?.(savedReading);
  }

  function finishAdding(): void {
    if (hasValue) saveAndClose();
    else if (hasChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  function removeReading(): void {
    if (removeItem('readings', draft.id, 'Reading removed')) onClose();
  }

  const footer = reading ? (
    <SheetButtonRow submitLabel="Save" onSubmit={() => saveAndClose()}>
      <RemoveButton accessibilityLabel="Remove reading" onPress={removeReading} />
      {onPlace && (
        <Button
          isSubmit
          variant="tonal"
          label="Place on plan"
          onPress={() => saveAndClose(onPlace)}
        />
      )}
    </SheetButtonRow>
  ) : (
    <SheetButtonRow submitLabel="Save and next" onSubmit={saveAndContinue}>
      <Button isSubmit={hasValue} variant="tonal" label="Done" onPress={finishAdding} />
    </SheetButtonRow>
  );

  return (
    <>
      <Sheet
        isOpen
        title={reading ? 'Edit reading' : `Reading ${roomReadings.length + 1}`}
        subtitle={confirmation && !hasChanges ? confirmation : roomName}
        headerAction={
          <MeterButton
            meterId={draft.equipmentId}
            onChange={(equipmentId) => setDraft((current) => ({ ...current, equipmentId }))}
          />
        }
        hasUnsavedChanges={hasChanges}
        onClose={onClose}
        footer={footer}
      >
        <ReadingForm draft={draft} roomReadings={roomReadings} onChange={setDraft} />
      </Sheet>
      <DiscardChangesSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={onClose}
      />
    </>
  );
}
