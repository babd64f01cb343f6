import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { FLOATING_BUTTON_INSET_PT, FloatingButton } from '@/components/common/FloatingButton';
import { QueryFallback } from '@/components/common/QueryFallback';
import { RowList } from '@/components/common/RowList';
import type { LabelledAction } from '@/components/common/types';
import { useToday } from '@/components/hooks/useToday';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import type { EquipmentKind } from '@/domain/equipment/schema';
import { listKeys } from '@/domain/primitives';
import { useListEquipmentQuery } from '@/services/redux/queries';
import { sortEquipment } from './equipmentDisplay';
import { EquipmentRow } from './EquipmentRow';

const GROUP_TITLES: Record<EquipmentKind | 'archived', string> = {
  dampMeter: 'Damp meters',
  anemometer: 'Anemometers',
  other: 'Other instruments',
  fan: 'Fans',
  archived: 'Archived',
};

export function EquipmentScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const query = useListEquipmentQuery();
  const items = sortEquipment(query.data ?? []);
  const groups = groupBy(items, ({ archived, kind }) => (archived ? 'archived' : kind));
  const hasItems = items.length > 0;
  const addAction: LabelledAction = {
    label: 'Add',
    icon: 'plus',
    onPress: () => navigation.navigate('EquipmentForm', {}),
  };

  return (
    <Screen hasTabBar header={<Header title="Equipment" />}>
      <ScrollContent contentStyle={hasItems && styles.list}>
        {!query.data && <QueryFallback query={query} errorTitle="Couldn’t load your equipment" />}
        {query.data && !hasItems && (
          <EmptyState
            icon="gauge"
            title="No equipment yet"
            message="Add your meters, fans and test instruments once, then pick them on any document."
            action={addAction}
          />
        )}
        {listKeys(GROUP_TITLES)
          .filter((groupName) => groupName in groups)
          .map((groupName) => (
            <Card key={groupName} title={GROUP_TITLES[groupName]}>
              <RowList>
                {groups[groupName].map((equipment) => (
                  <EquipmentRow
                    key={equipment.id}
                    equipment={equipment}
                    date={today}
                    onPress={() =>
                      navigation.navigate('EquipmentForm', { equipmentId: equipment.id })
                    }
                  />
                ))}
              </RowList>
            </Card>
          ))}
      </ScrollContent>
      {hasItems && <FloatingButton {...addAction} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_BUTTON_INSET_PT },
});
