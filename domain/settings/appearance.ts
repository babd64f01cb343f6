export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type AppearanceSetting = (typeof APPEARANCES)[number];
