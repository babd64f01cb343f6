import type { ReactElement } from 'react';

export function SavedSignatureCard(): ReactElement | null {
  return null;
}
