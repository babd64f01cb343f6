import type { ReactElement } from 'react';

export function SavedSignatureScreen(): ReactElement | null {
  return null;
}
