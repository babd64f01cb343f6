import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { showToast } from '@/components/common/showToast';
import { useServices } from '@/components/hooks/useServices';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { useColors } from '@/components/theme/useColors';
import { LIMITS } from '@/constants/limits';
import { SIZES, SPACING } from '@/constants/theme';
import { createTerminal } from '@/domain/ventilation/editFan';
import { hasTerminalList } from '@/domain/ventilation/requiredRates';
import { getAirflowResult } from '@/domain/ventilation/results';
import type { AirflowReading, Fan } from '@/domain/ventilation/schema';
import { AirflowResultChip } from './AirflowResultChip';
import { TerminalFields } from './TerminalFields';

interface TerminalSectionsProps {
  fan: Fan;
  onChange(terminals: AirflowReading[]): void;
}

/** The rates of `fan`: bare fields for a single-room fan, or else a named section per terminal. */
export function TerminalSections({ fan, onChange }: TerminalSectionsProps): ReactElement {
  const colors = useColors();
  const { createId } = useServices();
  const { getDocument, updateItem } = useDocumentActions();
  const terminals = fan.airflowReadings;
  const isList = hasTerminalList(fan);

  function replaceTerminal(terminal: AirflowReading): void {
    onChange(terminals.map((other) => (other.id === terminal.id ? terminal : other)));
  }

  function addTerminal(): void {
    if (terminals.length >= LIMITS.terminalCount) {
      showToast({
        message: `A unit can have up to ${LIMITS.terminalCount} terminals.`,
        tone: 'error',
      });
      return;
    }
    const previous = terminals.at(-1);
    onChange([...terminals, createTerminal(createId(), previous?.inputUnit, previous?.direction)]);
  }

  /** Undo can follow later edits, so it reads the fan again. */
  function restoreTerminal(terminal: AirflowReading, index: number): void {
    const currentFan = getDocument().fans.find(({ id }) => id === fan.id);
    if (!currentFan) return;
    const airflowReadings = currentFan.airflowReadings.filter(({ id }) => id !== terminal.id);
    airflowReadings.splice(index, 0, terminal);
    updateItem('fans', fan.id, { airflowReadings });
  }

  function removeTerminal(terminal: AirflowReading, index: number): void {
    onChange(terminals.filter(({ id }) => id !== terminal.id));
    showToast({
      message: 'Terminal removed',
      action: { label: 'Undo', onPress: () => restoreTerminal(terminal, index) },
    });
  }

  return (
    <>
      {terminals.map((terminal, index) => (
        <View
          key={terminal.id}
          style={[styles.section, isList && styles.divided, { borderColor: colors.border }]}
        >
          {isList && (
            <View style={styles.heading}>
              <AppText role="heading" variant="bodyStrong" style={styles.title}>
                {`Terminal ${index + 1}`}
              </AppText>
              <AirflowResultChip result={getAirflowResult(terminal)} />
              {terminals.length > 1 && (
                <IconButton
                  icon="trash-can-outline"
                  color="textSecondary"
                  accessibilityLabel={`Remove terminal ${index + 1}`}
                  onPress={() => removeTerminal(terminal, index)}
                  style={styles.removeButton}
                />
              )}
            </View>
          )}
          <TerminalFields
            hasName={isList}
            terminal={terminal}
            system={fan.system}
            onChange={replaceTerminal}
          />
        </View>
      ))}
      {isList && (
        <Button isCompact variant="tonal" icon="plus" label="Add terminal" onPress={addTerminal} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  divided: { marginTop: SPACING.xs, borderTopWidth: 1 },
  heading: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  removeButton: { marginRight: -SPACING.md },
});
