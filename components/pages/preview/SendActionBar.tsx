import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useServices } from '@/components/hooks/useServices';
import { ActionBar } from '@/components/layout/ActionBar';

const NO_MAIL_ACCOUNT_MESSAGE = 'No mail account set up – use Share';

interface SendActionBarProps {
  documentId: string;
  isRow?: boolean;
  isDisabled?: boolean;
}

export function SendActionBar({ documentId, isRow, isDisabled }: SendActionBarProps): ReactElement {
  const { report } = useServices();
  const [lacksMailAccount, setLacksMailAccount] = useState(false);
  const shareAction = useAsyncAction(() => report.sharePdf(documentId));
  const emailAction = useAsyncAction(async () => {
    const outcome = await report.emailPdf(documentId);
    setLacksMailAccount(outcome === 'noMailAccount');
    if (outcome === 'noMailAccount') {
      AccessibilityInfo.announceForAccessibility(NO_MAIL_ACCOUNT_MESSAGE);
    }
  });

  return (
    <ActionBar isRow={isRow}>
      {lacksMailAccount && (
        <Banner
          tone="warning"
          icon="email-off-outline"
          title={NO_MAIL_ACCOUNT_MESSAGE}
          style={styles.banner}
        />
      )}
      <Button
        label="Email"
        icon="email-outline"
        variant={lacksMailAccount ? 'tonal' : 'primary'}
        isDisabled={isDisabled || shareAction.isRunning}
        onPress={emailAction.run}
        style={isRow && styles.rowButton}
      />
      <Button
        label="Share"
        icon="export-variant"
        variant={lacksMailAccount ? 'primary' : 'tonal'}
        isDisabled={isDisabled || emailAction.isRunning}
        onPress={shareAction.run}
        style={isRow && styles.rowButton}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%' },
  rowButton: { flexGrow: 1 },
});
