import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { BackupSettingsRow } from '@/components/pages/backup/BackupSettingsRow';
import { SubscriptionSettingsRow } from '@/components/pages/subscription/SubscriptionSettingsRow';
import { SyncSettingsRow } from '@/components/pages/sync/SyncSettingsRow';
import { useGetProfileQuery } from '@/services/redux/queries';
import { AppearanceCard } from './AppearanceCard';

export function SettingsScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const { data: profile } = useGetProfileQuery();

  return (
    <Screen hasTabBar header={<Header title="Settings" />}>
      <ScrollContent>
        <Card>
          <RowList>
            <ListRow
              icon="domain"
              title={profile?.company.name ?? 'Company profile'}
              subtitle="Logo, VAT and accreditations"
              onPress={() => navigate('CompanyProfile')}
            />
            <ListRow
              icon="account-hard-hat-outline"
              title={profile?.engineer.name ?? 'Engineer'}
              subtitle="Qualification and signature"
              onPress={() => navigate('EngineerProfile')}
            />
          </RowList>
        </Card>
        <Card>
          <RowList>
            <ListRow
              icon="text-box-outline"
              title="Wording and terms"
              onPress={() => navigate('Templates')}
            />
            <ListRow
              icon="comment-text-outline"
              title="Saved phrases"
              onPress={() => navigate('Phrases')}
            />
            <ListRow icon="currency-gbp" title="Price list" onPress={() => navigate('PriceList')} />
            <ListRow
              icon="pound"
              title="Reference numbers"
              onPress={() => navigate('ReferenceNumbers')}
            />
          </RowList>
        </Card>
        <Card>
          <RowList>
            <BackupSettingsRow />
            <SyncSettingsRow />
          </RowList>
        </Card>
        <AppearanceCard />
        <Card>
          <RowList>
            <SubscriptionSettingsRow />
            <ListRow
              icon="shield-lock-outline"
              title="Privacy"
              subtitle="Records stay on this device"
              onPress={() => navigate('Privacy')}
            />
          </RowList>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
