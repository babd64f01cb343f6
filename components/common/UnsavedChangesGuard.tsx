import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { DiscardChangesSheet } from './DiscardChangesSheet';

/** Asks before any navigation removes the screen while `hasUnsavedChanges` is true. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  onDiscard,
}: {
  hasUnsavedChanges: boolean;
  onDiscard?(): void;
}): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <DiscardChangesSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDiscard={() => {
        onDiscard?.();
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
