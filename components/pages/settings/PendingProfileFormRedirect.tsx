import { useMountAction } from '@/components/hooks/useMountAction';
import { useServices } from '@/components/hooks/useServices';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';

/** Reopens the company profile at launch when Android killed the app behind its image picker. */
export function PendingProfileFormRedirect(): null {
  const navigation = useAppNavigation();
  const { settings } = useServices();

  useMountAction(async () => {
    const { pendingProfileForm } = await settings.getSettings();
    if (pendingProfileForm !== null) navigation.navigate('CompanyProfile');
  });

  return null;
}
