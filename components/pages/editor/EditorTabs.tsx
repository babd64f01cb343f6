import {
  createMaterialTopTabNavigator,
  type MaterialTopTabBarProps,
} from '@react-navigation/material-top-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { RevealFieldsContext } from '@/components/common/Form';
import { PillTabBar } from '@/components/layout/PillTabBar';
import type { EditorTabParams } from '@/components/navigation/routeParams';
import { CostsTab } from '@/components/pages/costs/CostsTab';
import { FindingsTab } from '@/components/pages/findings/FindingsTab';
import { PhotosTab } from '@/components/pages/photos/PhotosTab';
import { PropertyTab } from '@/components/pages/property/PropertyTab';
import { ReadingsTab } from '@/components/pages/readings/ReadingsTab';
import { RoomsTab } from '@/components/pages/rooms/RoomsTab';
import { SignaturesTab } from '@/components/pages/signature/SignaturesTab';
import { TreatmentsTab } from '@/components/pages/treatments/TreatmentsTab';
import { VentilationTab } from '@/components/pages/ventilation/VentilationTab';
import { listCompletedTabs } from '@/domain/document/completedTabs';
import { DOCUMENT_TYPES, type EditorTab } from '@/domain/document/documentTypes';
import { useDocument } from './useDocument';

const Tabs = createMaterialTopTabNavigator<EditorTabParams>();

const TAB_COMPONENTS: Record<EditorTab, ComponentType> = {
  Property: PropertyTab,
  Rooms: RoomsTab,
  Readings: ReadingsTab,
  Findings: FindingsTab,
  Treatments: TreatmentsTab,
  Ventilation: VentilationTab,
  Costs: CostsTab,
  Photos: PhotosTab,
  Signatures: SignaturesTab,
};

function EditorTabBar(props: MaterialTopTabBarProps): ReactElement {
  return <PillTabBar {...props} completedRouteNames={useDocument(listCompletedTabs)} />;
}

export function EditorTabs(): ReactElement {
  const tabs = useDocument(({ type }) => DOCUMENT_TYPES[type].tabs);
  const { width } = useWindowDimensions();

  return (
    <Tabs.Navigator
      backBehavior="none"
      initialLayout={{ width }}
      screenOptions={{ lazy: true }}
      screenLayout={({ navigation, route, children }) => (
        <RevealFieldsContext value={() => navigation.jumpTo(route.name)}>
          {children}
        </RevealFieldsContext>
      )}
      tabBar={(props) => <EditorTabBar {...props} />}
    >
      {tabs.map((tab) => (
        <Tabs.Screen key={tab} name={tab} component={TAB_COMPONENTS[tab]} />
      ))}
    </Tabs.Navigator>
  );
}
