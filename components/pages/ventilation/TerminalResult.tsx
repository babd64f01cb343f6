import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useColors } from '@/components/theme/useColors';
import { SPACING } from '@/constants/theme';
import { formatMeasuredRate, formatTerminalName } from '@/domain/ventilation/formatAirflow';
import { getAirflowResult } from '@/domain/ventilation/results';
import type { AirflowReading } from '@/domain/ventilation/schema';
import { AirflowGauge } from './AirflowGauge';
import { AirflowResultChip } from './AirflowResultChip';

interface TerminalResultProps {
  terminal: AirflowReading;
  isContinuous: boolean;
  /** Adds the terminal's own name and result, for a unit that serves several rooms. */
  hasHeading: boolean;
}

export function TerminalResult({
  terminal,
  isContinuous,
  hasHeading,
}: TerminalResultProps): ReactElement {
  const colors = useColors();

  return (
    <View style={hasHeading && [styles.section, { borderColor: colors.border }]}>
      {hasHeading && (
        <View style={styles.heading}>
          <AppText variant="label" style={styles.name}>
            {formatTerminalName(terminal)}
            <AppText variant="detail" color="textSecondary">{` · ${terminal.direction}`}</AppText>
          </AppText>
          <AirflowResultChip result={getAirflowResult(terminal)} />
        </View>
      )}
      <AirflowGauge test={terminal} measuredLabel={isContinuous ? 'Boost' : 'Measured'} />
      {isContinuous && (
        <AppText variant="detail" color="textSecondary">
          Background <AppText variant="label">{formatMeasuredRate(terminal.backgroundLps)}</AppText>
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.md, borderTopWidth: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  name: { flex: 1, minWidth: 0 },
});
