import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorState } from '@/components/common/ErrorState';
import { SheetHost } from '@/components/common/SheetHost';
import { Screen } from '@/components/layout/Screen';
import { PendingPhotoRecovery } from '@/components/pages/photos/PendingPhotoRecovery';
import { PendingProfileFormRedirect } from '@/components/pages/settings/PendingProfileFormRedirect';
import { useNavigationTheme } from '@/components/theme/useNavigationTheme';
import { useGetProfileQuery } from '@/services/redux/queries';
import { RootNavigator } from './RootNavigator';
import { useAppLifecycle } from './useAppLifecycle';

export function AppNavigation(): ReactElement {
  const theme = useNavigationTheme();
  const { data: profile, error, refetch } = useGetProfileQuery();
  useAppLifecycle();

  if (profile === undefined) {
    return (
      <Screen>{error && <ErrorState message={error.message ?? ''} onRetry={refetch} />}</Screen>
    );
  }

  return (
    <NavigationContainer theme={theme}>
      <SheetHost>
        <RootNavigator isSetupComplete={profile !== null} />
      </SheetHost>
      <PendingPhotoRecovery />
      {profile !== null && <PendingProfileFormRedirect />}
    </NavigationContainer>
  );
}
