import type { ReactElement } from 'react';

export function FanList(): ReactElement | null {
  return null;
}
