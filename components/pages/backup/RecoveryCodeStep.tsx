import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { StatusHeading } from '@/components/common/StatusHeading';
import { TextField } from '@/components/common/TextField';
import { UnsavedChangesGuard } from '@/components/common/UnsavedChangesGuard';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { ActionBar } from '@/components/layout/ActionBar';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { parseRecoveryCode } from '@/domain/backup/recoveryCode';
import type { CodeRejection } from './restoreSteps';

interface RecoveryCodeStepProps {
  rejection?: CodeRejection;
  onSubmit(recoveryCode: string): Promise<void>;
}

export function RecoveryCodeStep({ rejection, onSubmit }: RecoveryCodeStepProps): ReactElement {
  const [text, setText] = useState('');
  const { code, error } = parseRecoveryCode(text);
  const rejectionMessage = code === rejection?.recoveryCode ? rejection.message : null;
  const submitAction = useAsyncAction(async () => {
    if (code !== null) await onSubmit(code);
  });

  return (
    <DetailScreen
      title="Restore"
      footer={
        <ActionBar>
          <Button
            isSubmit
            label="Open backup"
            isLoading={submitAction.isRunning}
            onPress={submitAction.run}
          />
        </ActionBar>
      }
    >
      <StatusHeading
        icon="key-outline"
        title="Enter your code"
        message="This backup is locked with the recovery code that you saved before it was made."
      />
      <Card>
        <TextField
          label="Recovery code"
          value={text}
          onChangeText={setText}
          error={error ?? rejectionMessage}
          isErrorImmediate={rejectionMessage !== null}
          hint="Capitals, spaces and dashes don’t matter"
          multiline
          minLineCount={2}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="go"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={() => void submitAction.run()}
        />
      </Card>
      <AppText variant="detail" color="textSecondary" align="center">
        Still have the other phone? It shows the code in Settings, under Backup and restore.
      </AppText>
      <UnsavedChangesGuard hasUnsavedChanges={text !== ''} />
    </DetailScreen>
  );
}
