import { showToast } from '@/components/common/showToast';
import { useMountAction } from '@/components/hooks/useMountAction';
import { useServices } from '@/components/hooks/useServices';
import type { PendingProfileForm } from '@/domain/company/profileForm';

/** Calls `onRecovered` after mounting when Android killed the app behind this form's image picker. */
export function useProfileFormRecovery(onRecovered: (form: PendingProfileForm) => void): void {
  const { media } = useServices();

  useMountAction(async () => {
    const result = await media.recoverProfileForm();
    if (result === null) return;
    onRecovered(result.form);
    showToast(
      result.hasPickedImage
        ? { message: 'Your unsaved details were recovered', tone: 'success' }
        : { message: 'Your details were recovered. Add the picture again.', tone: 'warning' },
    );
  });
}
