import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { CheckboxRow } from '@/components/common/CheckboxRow';
import { PillRow } from '@/components/common/PillRow';
import { StatusChip } from '@/components/common/StatusChip';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { SPACING } from '@/constants/theme';
import { DAMP_TYPE_LABELS, type DampType } from '@/domain/findings/schema';
import { listKeys } from '@/domain/primitives';

const DAMP_TYPES = listKeys(DAMP_TYPE_LABELS);

export function DampTypesCard({ title = 'Type of damp' }: { title?: string }): ReactElement | null {
  const isReadOnly = useIsReadOnly();
  const dampTypes = useDocument((document) => document.dampTypes);
  const { updateFields } = useDocumentActions();

  function setDampType(changedType: DampType, isChecked: boolean): void {
    updateFields({
      dampTypes: DAMP_TYPES.filter((type) =>
        type === changedType ? isChecked : dampTypes.includes(type),
      ),
    });
  }

  if (isReadOnly && dampTypes.length === 0) return null;

  return (
    <Card title={title}>
      {isReadOnly ? (
        <PillRow>
          {dampTypes.map((type) => (
            <StatusChip key={type} label={DAMP_TYPE_LABELS[type]} tone="accent" icon="check" />
          ))}
        </PillRow>
      ) : (
        <View style={styles.checkboxes}>
          {DAMP_TYPES.map((type) => (
            <CheckboxRow
              key={type}
              label={DAMP_TYPE_LABELS[type]}
              value={dampTypes.includes(type)}
              onChange={(isChecked) => setDampType(type, isChecked)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ checkboxes: { marginVertical: -SPACING.sm } });
