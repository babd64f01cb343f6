import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { LIMITS } from '@/constants/limits';

export function PhotoLimitBanner(): ReactElement {
  return (
    <Banner
      title={`A document holds up to ${LIMITS.photoCount} photos`}
      detail="Remove one to add another."
    />
  );
}
