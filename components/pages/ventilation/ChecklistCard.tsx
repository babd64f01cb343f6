import { omit } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { RowList } from '@/components/common/RowList';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { StatusChip } from '@/components/common/StatusChip';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { SPACING } from '@/constants/theme';
import { listKeys, listOptions } from '@/domain/primitives';
import { CHECK_RESULT_TONES } from '@/domain/ventilation/results';
import {
  CHECK_RESULT_LABELS,
  INSTALLATION_CHECK_LABELS,
  type CheckResult,
  type InstallationCheck,
} from '@/domain/ventilation/schema';
import { AirflowResultChip } from './AirflowResultChip';

const TITLE = 'Installation checklist';
const CHECKS = listKeys(INSTALLATION_CHECK_LABELS);

function CheckResultRow({
  check,
  result,
}: {
  check: InstallationCheck;
  result?: CheckResult;
}): ReactElement | null {
  if (result === undefined) return null;
  return (
    <View accessible style={styles.row}>
      <AppText style={styles.label}>{INSTALLATION_CHECK_LABELS[check]}</AppText>
      {result === 'notApplicable' ? (
        <StatusChip label={CHECK_RESULT_LABELS[result]} />
      ) : (
        <AirflowResultChip result={result} />
      )}
    </View>
  );
}

export function ChecklistCard(): ReactElement | null {
  const checklist = useDocument(({ ventilation }) => ventilation.checklist);
  const isReadOnly = useIsReadOnly();
  const { updateGroup } = useDocumentActions();
  const resultCount = Object.keys(checklist).length;

  if (isReadOnly && resultCount === 0) return null;
  if (isReadOnly) {
    return (
      <Card title={TITLE}>
        <RowList>
          {CHECKS.map((check) => (
            <CheckResultRow key={check} check={check} result={checklist[check]} />
          ))}
        </RowList>
      </Card>
    );
  }

  return (
    <Card title={TITLE} subtitle={`${resultCount} of ${CHECKS.length} checked`}>
      {CHECKS.map((check) => (
        <SegmentedControl
          key={check}
          label={INSTALLATION_CHECK_LABELS[check]}
          options={listOptions(CHECK_RESULT_LABELS)}
          value={checklist[check] ?? null}
          tone={checklist[check] && CHECK_RESULT_TONES[checklist[check]]}
          onChange={(result) =>
            updateGroup('ventilation', { checklist: { ...checklist, [check]: result } })
          }
          onClear={() => updateGroup('ventilation', { checklist: omit(checklist, [check]) })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  label: { flex: 1 },
});
