import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useFormValues } from '@/components/common/useFormValues';
import { useServices } from '@/components/hooks/useServices';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { BrandImageField } from '@/components/pages/photos/BrandImageField';
import { AccreditationsCard } from '@/components/pages/settings/AccreditationsCard';
import { CompanyDetailsCard } from '@/components/pages/settings/CompanyDetailsCard';
import { EngineerCard } from '@/components/pages/settings/EngineerCard';
import { useProfileFormRecovery } from '@/components/pages/settings/useProfileFormRecovery';
import { VatCard } from '@/components/pages/settings/VatCard';
import {
  BLANK_COMPANY,
  BLANK_ENGINEER,
  convertToCompany,
  normalizeEngineer,
} from '@/domain/company/profileForm';
import { TRIAL_LENGTH_DAYS } from '@/domain/subscription/subscriptionStatus';
import { SetupIntro } from './SetupIntro';

/** The navigator replaces this screen with Home once a profile exists. */
export function SetupScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { profile } = useServices();
  const companyForm = useFormValues(BLANK_COMPANY);
  const engineerForm = useFormValues(BLANK_ENGINEER);

  useProfileFormRecovery(({ company, engineer }) => {
    companyForm.updateValues(company);
    if (engineer) engineerForm.updateValues(engineer);
  });

  function completeSetup(): Promise<void> {
    return profile.completeSetup({
      company: convertToCompany(companyForm.values),
      engineer: normalizeEngineer(engineerForm.values),
    });
  }

  return (
    <Screen
      footer={
        <ActionBar>
          <Button isSubmit label="Save and start" onPress={completeSetup} />
        </ActionBar>
      }
    >
      <ScrollContent>
        <SetupIntro />
        <Banner
          icon="backup-restore"
          title="New phone?"
          detail="Start from your backup."
          action={{ label: 'Restore', onPress: () => navigation.navigate('Restore', {}) }}
        />
        <CompanyDetailsCard form={companyForm} />
        <EngineerCard form={engineerForm} />
        <VatCard form={companyForm} />
        <Card title="Letterhead">
          <BrandImageField
            label="Logo"
            kind="logo"
            value={companyForm.values.logoPath}
            onChange={(logoPath) => companyForm.updateValues({ logoPath })}
            profileForm={{
              company: companyForm.values,
              engineer: engineerForm.values,
              badgeIndex: null,
            }}
          />
        </Card>
        <AccreditationsCard form={companyForm} engineer={engineerForm.values} />
        <AppText variant="detail" color="textSecondary" align="center">
          Your free {TRIAL_LENGTH_DAYS}-day trial starts when you save. There’s no account, and your
          records stay on this device.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
