import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { useIsReadOnly } from '@/components/pages/editor/useDocument';
import { SPACING } from '@/constants/theme';
import type { CondensationResult } from '@/domain/condensation/assessRoomAir';
import { CondensationChip } from './CondensationChip';

interface AirCardProps {
  title: string;
  result?: CondensationResult;
  editLabel: string;
  onEdit(): void;
  children: ReactNode;
}

/** The frame that the room and the outside air measurements share. */
export function AirCard({
  title,
  result,
  editLabel,
  onEdit,
  children,
}: AirCardProps): ReactElement {
  const isReadOnly = useIsReadOnly();

  return (
    <Card
      title={title}
      action={
        <>
          {result && <CondensationChip result={result} />}
          {!isReadOnly && (
            <IconButton
              icon="pencil-outline"
              iconSize={20}
              color="accent"
              accessibilityLabel={editLabel}
              onPress={onEdit}
              style={styles.editButton}
            />
          )}
        </>
      }
    >
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  editButton: { margin: -SPACING.md, marginLeft: -SPACING.xs },
});
