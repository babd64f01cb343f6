import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { RootStackParams } from '@/components/navigation/routeParams';
import { BackupScreen } from '@/components/pages/backup/BackupScreen';
import { PriceListScreen } from '@/components/pages/costs/PriceListScreen';
import { PhrasesScreen } from '@/components/pages/phrases/PhrasesScreen';
import { CompanyProfileScreen } from '@/components/pages/settings/CompanyProfileScreen';
import { EngineerProfileScreen } from '@/components/pages/settings/EngineerProfileScreen';
import { PrivacyScreen } from '@/components/pages/settings/PrivacyScreen';
import { ReferenceNumbersScreen } from '@/components/pages/settings/ReferenceNumbersScreen';
import { TemplatesScreen } from '@/components/pages/settings/TemplatesScreen';
import { SetupScreen } from '@/components/pages/setup/SetupScreen';
import { SavedSignatureScreen } from '@/components/pages/signature/SavedSignatureScreen';
import { SubscriptionScreen } from '@/components/pages/subscription/SubscriptionScreen';
import { SyncScreen } from '@/components/pages/sync/SyncScreen';
import { MainTabs } from './MainTabs';
import { ArrangeRoute } from './routes/ArrangeRoute';
import { EditorRoute } from './routes/EditorRoute';
import { EquipmentFormRoute } from './routes/EquipmentFormRoute';
import { IssuedRoute } from './routes/IssuedRoute';
import { PhotoAnnotationRoute } from './routes/PhotoAnnotationRoute';
import { PhotoViewerRoute } from './routes/PhotoViewerRoute';
import { PlanEditorRoute } from './routes/PlanEditorRoute';
import { PreviewRoute } from './routes/PreviewRoute';
import { RestoreRoute } from './routes/RestoreRoute';
import { RoomRoute } from './routes/RoomRoute';
import { SignatureRoute } from './routes/SignatureRoute';
import { TemplateEditorRoute } from './routes/TemplateEditorRoute';
import { TemplatePreviewRoute } from './routes/TemplatePreviewRoute';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator({ isSetupComplete }: { isSetupComplete: boolean }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSetupComplete ? (
        <>
          <Stack.Screen name="Main" component={MainTabs} />
          <Stack.Screen name="Room" component={RoomRoute} />
          <Stack.Screen name="Preview" component={PreviewRoute} />
          <Stack.Screen name="Issued" component={IssuedRoute} />
          <Stack.Screen name="EquipmentForm" component={EquipmentFormRoute} />
          <Stack.Screen name="CompanyProfile" component={CompanyProfileScreen} />
          <Stack.Screen name="EngineerProfile" component={EngineerProfileScreen} />
          <Stack.Screen name="Templates" component={TemplatesScreen} />
          <Stack.Screen name="TemplateEditor" component={TemplateEditorRoute} />
          <Stack.Screen name="TemplatePreview" component={TemplatePreviewRoute} />
          <Stack.Screen name="Phrases" component={PhrasesScreen} />
          <Stack.Screen name="PriceList" component={PriceListScreen} />
          <Stack.Screen name="ReferenceNumbers" component={ReferenceNumbersScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Sync" component={SyncScreen} />
          <Stack.Screen name="Subscription" component={SubscriptionScreen} />
          {/* From iOS 26 the back swipe starts anywhere, so it would take these screens' own drags. */}
          <Stack.Group screenOptions={{ gestureEnabled: false }}>
            <Stack.Screen name="Editor" component={EditorRoute} />
            <Stack.Screen name="PlanEditor" component={PlanEditorRoute} />
            <Stack.Screen name="Arrange" component={ArrangeRoute} />
            <Stack.Screen name="PhotoViewer" component={PhotoViewerRoute} />
            <Stack.Screen name="PhotoAnnotation" component={PhotoAnnotationRoute} />
            <Stack.Screen name="Signature" component={SignatureRoute} />
            <Stack.Screen name="SavedSignature" component={SavedSignatureScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Setup" component={SetupScreen} />
      )}
      <Stack.Screen name="Restore" component={RestoreRoute} />
    </Stack.Navigator>
  );
}
