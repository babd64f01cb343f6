import type { PrintJob } from './printer';

/** Returns the job's HTML with an A4 `@page` rule, from which Chromium and Android take margins. */
export function insertPageRule({ html, marginsPt }: PrintJob): string {
  const { top, right, bottom, left } = marginsPt;
  const pageRule = `@page { size: A4; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
  return html.replace('</head>', `<style>${pageRule}</style></head>`);
}
