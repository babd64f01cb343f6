import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';

/** Keeps the editor out of sight until the customer has returned the phone. */
export function SignedConfirmation({ engineerName }: { engineerName: string }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Screen
      footer={
        <ActionBar>
          <Button label="Done" onPress={navigation.goBack} />
        </ActionBar>
      }
    >
      <ScrollContent>
        <EmptyState
          icon="check"
          tone="success"
          title="Thank you"
          message={`Your signature has been saved. Please hand the phone back to ${engineerName}.`}
        />
      </ScrollContent>
    </Screen>
  );
}
