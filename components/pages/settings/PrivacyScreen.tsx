import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { RowList } from '@/components/common/RowList';
import { useServices } from '@/components/hooks/useServices';
import { DetailScreen } from '@/components/layout/DetailScreen';

export function PrivacyScreen(): ReactElement {
  const { syncStore, entitlements, systemLinks } = useServices().device;

  return (
    <DetailScreen title="Privacy">
      <Card>
        <RowList>
          <InfoRow
            icon="cellphone-lock"
            tone="success"
            title="Your records stay on this device"
            text="Tidemark has no account and no server. We can’t see your customers, photos or documents."
          />
          <InfoRow
            icon="eye-off-outline"
            tone="success"
            title="No advertising or tracking"
            text="Client and job data are never used for advertising, and the app collects no analytics."
          />
        </RowList>
      </Card>
      <Card title="When data leaves this device">
        <RowList>
          <InfoRow
            icon="export-variant"
            title="PDFs"
            text="A PDF goes only to the people and apps that you choose with Email or Share."
          />
          <InfoRow
            icon="archive-arrow-up-outline"
            title="Backups"
            text="A Tidemark backup is encrypted and goes where you save it. Your phone’s own backup or transfer can also include your records."
          />
          {syncStore && (
            <InfoRow
              icon="cloud-outline"
              title="iCloud sync"
              text="Sync is off until you turn it on. It copies your records through your own iCloud account."
            />
          )}
          <InfoRow
            icon="crosshairs-gps"
            title="Your location"
            text="It’s read only when you tap Use my location. Your phone sends it to Apple or Google to look up the address."
          />
          <InfoRow
            icon="credit-card-outline"
            title="Payment"
            text="Your app store takes the payment. We never see your card details."
          />
        </RowList>
      </Card>
      <Button
        variant="text"
        icon="open-in-new"
        label="Read the privacy policy"
        onPress={() => systemLinks.openUrl(entitlements.storeDetails.privacyUrl)}
      />
    </DetailScreen>
  );
}
