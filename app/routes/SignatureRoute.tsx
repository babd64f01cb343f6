import type { ReactElement } from 'react';
import type { RouteProps } from '@/components/navigation/routeParams';
import { SignatureScreen } from '@/components/pages/signature/SignatureScreen';

export function SignatureRoute({ route }: RouteProps<'Signature'>): ReactElement {
  return <SignatureScreen {...route.params} />;
}
