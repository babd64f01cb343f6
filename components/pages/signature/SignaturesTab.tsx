import type { ReactElement } from 'react';

export function SignaturesTab(): ReactElement | null {
  return null;
}
