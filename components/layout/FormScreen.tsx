import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/common/Button';
import { InvalidTextCountContext } from '@/components/common/invalidText';
import { UnsavedChangesGuard } from '@/components/common/UnsavedChangesGuard';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { ActionBar } from './ActionBar';
import { DetailScreen, type DetailScreenProps } from './DetailScreen';

interface FormScreenProps extends Omit<DetailScreenProps, 'footer'> {
  hasChanges: boolean;
  /** The screen closes once this resolves, and stays open with its changes if it rejects. */
  onSave(): Promise<void>;
  secondaryAction?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'> & { closesScreen?: boolean };
}

/** A form with a docked Save button, which asks before its changes are discarded. */
export function FormScreen({
  hasChanges,
  onSave,
  secondaryAction,
  children,
  ...screenProps
}: FormScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const [invalidTextCount, setInvalidTextCount] = useState(0);

  async function saveAndClose(saveChanges: () => unknown): Promise<void> {
    await saveChanges();
    setIsSaved(true);
  }

  // Leaving waits for this render, in which the guard below no longer blocks it.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <DetailScreen
      {...screenProps}
      footer={
        <ActionBar isRow>
          {secondaryAction && (
            <Button
              isSubmit
              variant="tonal"
              label={secondaryAction.label}
              icon={secondaryAction.icon}
              onPress={
                secondaryAction.closesScreen
                  ? () => saveAndClose(secondaryAction.onPress)
                  : secondaryAction.onPress
              }
              style={styles.secondaryButton}
            />
          )}
          <Button
            isSubmit
            label="Save"
            onPress={() => saveAndClose(onSave)}
            style={styles.saveButton}
          />
        </ActionBar>
      }
    >
      <InvalidTextCountContext value={setInvalidTextCount}>{children}</InvalidTextCountContext>
      <UnsavedChangesGuard hasUnsavedChanges={(hasChanges || invalidTextCount > 0) && !isSaved} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { flexGrow: 1 },
  saveButton: { flexGrow: 4 },
});
