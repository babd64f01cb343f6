import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { showToast } from '@/components/common/showToast';
import { useFormValues } from '@/components/common/useFormValues';
import { useServices } from '@/components/hooks/useServices';
import { FormScreen } from '@/components/layout/FormScreen';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { BrandImageField } from '@/components/pages/photos/BrandImageField';
import { type CompanyValues, convertToCompany } from '@/domain/company/profileForm';
import type { Company } from '@/domain/company/schema';
import { useGetProfileQuery } from '@/services/redux/queries';
import { AccreditationsCard } from './AccreditationsCard';
import { BrandColorField } from './BrandColorField';
import { CompanyDetailsCard } from './CompanyDetailsCard';
import { useProfileFormRecovery } from './useProfileFormRecovery';
import { VatCard } from './VatCard';

const TITLE = 'Company profile';

function CompanyForm({ company }: { company: Company }): ReactElement {
  const { profile } = useServices();
  const form = useFormValues<CompanyValues>(company);
  useProfileFormRecovery((recoveredForm) => form.updateValues(recoveredForm.company));

  async function saveCompany(): Promise<void> {
    await profile.saveCompany(convertToCompany(form.values));
    showToast({ message: 'Company profile saved', tone: 'success' });
  }

  return (
    <FormScreen title={TITLE} hasChanges={form.hasChanges} onSave={saveCompany}>
      <CompanyDetailsCard form={form} />
      <VatCard form={form} />
      <Card title="Letterhead">
        <BrandImageField
          label="Logo"
          kind="logo"
          value={form.values.logoPath}
          onChange={(logoPath) => form.updateValues({ logoPath })}
          profileForm={{ company: form.values, engineer: null, badgeIndex: null }}
        />
        <BrandColorField
          value={form.values.brandColor}
          onChange={(brandColor) => form.updateValues({ brandColor })}
        />
      </Card>
      <AccreditationsCard form={form} engineer={null} />
      <AppText variant="detail" color="textSecondary" align="center">
        Documents that you have issued don’t change.
      </AppText>
    </FormScreen>
  );
}

export function CompanyProfileScreen(): ReactElement {
  const query = useGetProfileQuery();

  return (
    <QueryScreen title={TITLE} query={query}>
      {({ company }) => <CompanyForm company={company} />}
    </QueryScreen>
  );
}
