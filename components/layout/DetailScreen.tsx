import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { Header } from './Header';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

export interface DetailScreenProps {
  title: string;
  subtitle?: string;
  /** Shown at the right of the header. */
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen with a back button and scrolling content. */
export function DetailScreen({
  footer,
  children,
  ...headerProps
}: DetailScreenProps): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Screen header={<Header {...headerProps} onBack={navigation.goBack} />} footer={footer}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
