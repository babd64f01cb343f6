import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { LinkRow } from '@/components/common/LinkRow';
import { ListRow } from '@/components/common/ListRow';
import { QueryFallback } from '@/components/common/QueryFallback';
import { RowList } from '@/components/common/RowList';
import { useServices } from '@/components/hooks/useServices';
import { formatCount } from '@/domain/format/text';
import { describeConflict } from '@/domain/sync/describeConflict';
import { useListSyncConflictsQuery } from '@/services/redux/syncQueries';
import { ConflictSheet } from './ConflictSheet';
import { getSubjectIcon } from './subjectDisplay';

const PAGE_SIZE = 20;

export function ConflictsCard(): ReactElement | null {
  const { sync } = useServices();
  const query = useListSyncConflictsQuery();
  const [openConflictId, setOpenConflictId] = useState<number | null>(null);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const { data: conflicts = [] } = query;

  if (query.error) return <QueryFallback isCompact query={query} />;
  if (conflicts.length === 0) return null;

  // Dismissing a choice discards the replaced version, so "Clear" leaves those.
  const [choices, notices] = partition(conflicts, ({ detail }) => detail.type === 'replaced');
  const openConflict = conflicts.find(({ conflictId }) => conflictId === openConflictId);

  return (
    <Card
      title={`${formatCount(conflicts.length, 'thing')} to check`}
      action={
        notices.length > 1 && (
          <LinkRow>
            <Button
              isCompact
              variant="text"
              label="Clear"
              accessibilityLabel="Clear notices"
              onPress={() => sync.dismissConflicts(notices)}
            />
          </LinkRow>
        )
      }
    >
      <RowList>
        {[...choices, ...notices].slice(0, rowCount).map((conflict) => {
          const { title, summary } = describeConflict(conflict);
          return (
            <ListRow
              key={conflict.conflictId}
              icon={getSubjectIcon(conflict.subjects[0])}
              iconTone={conflict.detail.type === 'replaced' ? 'warning' : 'accent'}
              title={title}
              subtitle={summary}
              onPress={() => setOpenConflictId(conflict.conflictId)}
            />
          );
        })}
      </RowList>
      {conflicts.length > rowCount && (
        <Button
          isCompact
          variant="tonal"
          label="Show more"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {openConflict && (
        <ConflictSheet conflict={openConflict} onClose={() => setOpenConflictId(null)} />
      )}
    </Card>
  );
}
