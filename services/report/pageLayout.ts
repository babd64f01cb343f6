import type { PageMargins } from '@/services/device/printer';

/** The bottom margin holds the stamped footer. */
export const PAGE_MARGINS_PT: PageMargins = { top: 40, right: 44, bottom: 54, left: 44 };

export const FOOTER_BASELINE_PT = 30;
