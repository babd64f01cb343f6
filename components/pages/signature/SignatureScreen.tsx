import type { ReactElement } from 'react';
import type { SignatureRole } from '@/domain/signatures/schema';

export function SignatureScreen(_props: { role: SignatureRole }): ReactElement | null {
  return null;
}
