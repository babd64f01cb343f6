import { useCallback, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Reading } from '@/domain/moisture/schema';
import type { KeypadKey } from '@/domain/readings/keypad';
import {
  applyDraftKey,
  changeDraftLocation,
  type ReadingDraft,
} from '@/domain/readings/readingDraft';
import { HeightChips } from './HeightChips';
import { Keypad } from './Keypad';
import { LocationField } from './LocationField';
import { MaterialChips } from './MaterialChips';
import { ValueDisplay } from './ValueDisplay';

/** The safe-area height that the sheet needs to show the four-row keypad without scrolling. */
const MIN_STANDARD_LAYOUT_HEIGHT_PT = 647;
/** The part of that height that grows with the text size. */
const TEXT_HEIGHT_PT = 200;

interface ReadingFormProps {
  draft: ReadingDraft;
  roomReadings: Reading[];
  onChange: Dispatch<SetStateAction<ReadingDraft>>;
}

export function ReadingForm({ draft, roomReadings, onChange }: ReadingFormProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact =
    height - insets.top - insets.bottom <
    MIN_STANDARD_LAYOUT_HEIGHT_PT + TEXT_HEIGHT_PT * (fontScale - 1);

  function updateDraft(changes: Partial<ReadingDraft>): void {
    onChange((current) => ({ ...current, ...changes }));
  }

  const pressKey = useCallback(
    (key: KeypadKey): void => {
      Keyboard.dismiss();
      onChange((current) => applyDraftKey(current, key));
    },
    [onChange],
  );

  return (
    <>
      <LocationField
        value={draft.location}
        usedNames={roomReadings.map(({ location }) => location)}
        isLabelHidden={isCompact}
        onChange={(location) =>
          onChange((current) => changeDraftLocation(current, location, roomReadings))
        }
      />
      <HeightChips
        value={draft.heightMm}
        onChange={(heightMm) => updateDraft({ heightMm, isHeightPicked: true })}
      />
      <MaterialChips
        value={draft.material}
        onChange={(material) => updateDraft({ material, isMaterialPicked: true })}
      />
      {/* The key clears the error of a failed submit once the next reading starts. */}
      <ValueDisplay
        key={draft.id}
        draft={draft}
        onScaleChange={(scale) => updateDraft({ scale })}
      />
      <Keypad isCompact={isCompact} onKeyPress={pressKey} />
    </>
  );
}
