import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { RowList } from '@/components/common/RowList';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/showToast';
import { useServices } from '@/components/hooks/useServices';
import { useColors } from '@/components/theme/useColors';
import { RADII, SPACING } from '@/constants/theme';
import { isSingletonRecord, type ConflictView } from '@/domain/sync/conflicts';
import { describeConflict } from '@/domain/sync/describeConflict';
import { listDifferences } from '@/domain/sync/listDifferences';
import { DifferenceTable } from './DifferenceTable';
import { SubjectRow } from './SubjectRow';

interface ConflictSheetProps {
  conflict: ConflictView;
  onClose(): void;
}

export function ConflictSheet({ conflict, onClose }: ConflictSheetProps): ReactElement {
  const { sync } = useServices();
  const colors = useColors();
  const { detail, subjects } = conflict;
  const [currentRecord] = subjects;
  const { title, explanation } = describeConflict(conflict);
  const isChoice = detail.type === 'replaced' && isSingletonRecord(currentRecord);

  async function dismissConflict(): Promise<void> {
    await sync.dismissConflicts([conflict]);
    onClose();
  }

  async function restoreReplacedRecord(): Promise<void> {
    await sync.restoreReplacedRecord(conflict);
    onClose();
    showToast({ message: `${title} updated`, tone: 'success' });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      footer={
        <>
          <Button
            label={isChoice ? 'Keep the one in use' : 'Mark as checked'}
            onPress={dismissConflict}
          />
          {isChoice && (
            <Button variant="tonal" label="Use the other version" onPress={restoreReplacedRecord} />
          )}
        </>
      }
    >
      <AppText selectable color="textSecondary">
        {explanation}
      </AppText>
      {isChoice ? (
        <DifferenceTable differences={listDifferences(currentRecord, detail.replacedRecord)} />
      ) : (
        <View style={[styles.subjects, { borderColor: colors.border }]}>
          <RowList>
            {subjects.map((subject) => (
              <SubjectRow key={subject.value.id} subject={subject} onNavigate={onClose} />
            ))}
          </RowList>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  subjects: { padding: SPACING.md, borderWidth: 1, borderRadius: RADII.card },
});
