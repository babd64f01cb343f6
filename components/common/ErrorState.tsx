import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?(): unknown;
  isCompact?: boolean;
  children?: ReactNode;
}

export function ErrorState({
  title = 'Something went wrong',
  message,
  onRetry,
  ...stateProps
}: ErrorStateProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <EmptyState
      {...stateProps}
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message={message}
      action={onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
