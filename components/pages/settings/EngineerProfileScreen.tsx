import type { ReactElement } from 'react';
import { showToast } from '@/components/common/showToast';
import { useFormValues } from '@/components/common/useFormValues';
import { useServices } from '@/components/hooks/useServices';
import { FormScreen } from '@/components/layout/FormScreen';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { SavedSignatureCard } from '@/components/pages/signature/SavedSignatureCard';
import { normalizeEngineer } from '@/domain/company/profileForm';
import type { Engineer } from '@/domain/company/schema';
import { useGetProfileQuery } from '@/services/redux/queries';
import { EngineerCard } from './EngineerCard';

const TITLE = 'Engineer';

function EngineerForm({ engineer }: { engineer: Engineer }): ReactElement {
  const { profile } = useServices();
  const form = useFormValues(engineer);

  async function saveEngineer(): Promise<void> {
    await profile.saveEngineer(normalizeEngineer(form.values));
    showToast({ message: 'Engineer saved', tone: 'success' });
  }

  return (
    <FormScreen title={TITLE} hasChanges={form.hasChanges} onSave={saveEngineer}>
      <EngineerCard form={form} />
      <SavedSignatureCard />
    </FormScreen>
  );
}

export function EngineerProfileScreen(): ReactElement {
  const query = useGetProfileQuery();

  return (
    <QueryScreen title={TITLE} query={query}>
      {({ engineer }) => <EngineerForm engineer={engineer} />}
    </QueryScreen>
  );
}
