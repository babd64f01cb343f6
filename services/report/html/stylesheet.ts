import { LIGHT_COLORS as COLORS, TONE_COLORS } from '@/constants/theme';
import { listKeys } from '@/domain/primitives';
import { getLegibleColor } from './brandColor';

const TONE_RULES = listKeys(TONE_COLORS).map((tone) => {
  const { foreground, background } = TONE_COLORS[tone];
  return `.${tone} { color: ${COLORS[foreground]}; background: ${COLORS[background]}; }`;
});

// Neither system waits for a web font. Blocks have only top margins, because a trailing margin can
// spill onto a blank last page. WebKit honours `break-inside` only on a plain block, which `.unbreakable` is.
const BASE_RULES = `
* { box-sizing: border-box; margin: 0; min-width: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 12px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${COLORS.text}; font-variant-ligatures: none; overflow-wrap: anywhere; counter-reset: photo; }
h1, h2, h3, th, strong { font-weight: 500; }
h1 { font-size: 28px; line-height: 1.2; margin-top: 16px; color: var(--brand); }
h2 { font-size: 16px; color: var(--brand); }
h3 { font-size: 13px; }
p { margin-top: 8px; orphans: 2; widows: 2; }
small, figcaption { display: block; font-size: 10.5px; color: ${COLORS.textSecondary}; }
svg, img { display: block; }
.unbreakable { break-inside: avoid; }
.reserved-space { height: 72px; margin-bottom: -72px; }
.typed { white-space: pre-wrap; }
.note { font-size: 10.5px; margin-top: 6px; color: ${COLORS.textSecondary}; }
.heading, .subheading { display: flex; align-items: baseline; gap: 8px; }
.heading { margin-top: 20px; padding-bottom: 4px; justify-content: space-between; border-bottom: 1px solid var(--brand); }
.heading small { flex-shrink: 0; max-width: 60%; text-align: right; }
.subheading { margin-top: 14px; }
.columns { display: flex; align-items: flex-start; gap: 20px; }
.columns > * { flex: 1; }
.columns > .figure { flex: 0 0 39%; }
.figure { margin-top: 10px; }
.cards { display: grid; grid-template-columns: repeat(3, 1fr); gap: 20px; }
.text-label { margin: 8px 0 -8px; font-weight: 500; color: var(--brand); }
.defect { margin-top: 12px; padding: 0 12px 10px; gap: 16px; border: 1px solid ${COLORS.border}; border-radius: 8px; }
.defect .subheading { margin-top: 10px; }
.entry { padding-left: 104px; }
.entry-label { display: inline-block; width: 104px; margin-left: -104px; color: ${COLORS.textSecondary}; }`;

const COVER_RULES = `
.letterhead { display: flex; align-items: center; gap: 20px; padding-bottom: 14px; border-bottom: 1px solid ${COLORS.border}; }
.letterhead > small { max-width: 38%; text-align: right; }
.identity, .badges { display: flex; flex-wrap: wrap; align-items: center; gap: 6px 12px; }
.identity { flex: 1; }
.identity strong { font-size: 16px; }
.company { flex: 1 1 190px; }
.logo { max-width: 100%; max-height: 52px; }
.badges img { max-width: 90px; max-height: 36px; }
.address { font-size: 16px; margin-top: 2px; }
.cover { display: flex; gap: 12px; margin-top: 2px; }
.cover > figure { flex-shrink: 0; margin-top: 10px; }
.cover > .unbreakable { flex: 1; display: flex; }
.cover .facts { flex: 1; align-content: space-evenly; }`;

const COMPONENT_RULES = `
table { width: 100%; margin-top: 10px; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 5px 8px; text-align: left; vertical-align: baseline; }
th { font-size: 10.5px; color: ${COLORS.textSecondary}; background: ${COLORS.background}; }
td { border-bottom: 1px solid ${COLORS.border}; }
.numeric { text-align: right; font-variant-numeric: tabular-nums; }
.chip { display: inline-block; flex-shrink: 0; padding: 1px 7px; border-radius: 5px; font-size: 10.5px; font-weight: 500; white-space: nowrap; }
.marker { display: inline-block; height: 17px; vertical-align: -4px; }
.facts { display: grid; margin-top: 10px; padding: 8px 0 8px 16px; border-radius: 8px; background: ${COLORS.background}; }
.fact { padding: 4px 8px 4px 0; }
.banner { display: flex; align-items: center; gap: 12px; margin-top: 12px; padding: 11px 16px; border-radius: 8px; }
.banner svg { flex: 0 0 26px; height: 26px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.banner strong { flex-shrink: 0; font-size: 18px; }
.tiles { display: flex; gap: 8px; margin-top: 10px; }
.tile { flex: 1; padding: 7px 12px 8px; border-radius: 8px; font-size: 10.5px; }
.tile strong { display: block; font-size: 17px; line-height: 1.3; }
.tile.cost { flex: 1.9; color: var(--brand); background: ${COLORS.background}; }
.checklist { display: grid; grid-template-columns: 1fr 1fr; column-gap: 28px; margin-top: 4px; }
.checklist > div { display: flex; justify-content: space-between; align-items: baseline; gap: 8px; padding: 5px 0; border-bottom: 1px solid ${COLORS.border}; }
.totals { width: 46%; margin: 6px 0 0 auto; font-variant-numeric: tabular-nums; }
.totals > div { display: flex; justify-content: space-between; gap: 12px; padding: 3px 8px; }
.totals > .total { margin-top: 4px; padding-top: 6px; border-top: 1px solid; font-size: 15px; font-weight: 500; }
.totals > small { padding: 0 8px; }
.signature { max-width: 50%; }
.signature-image { display: flex; align-items: flex-end; height: 64px; padding-bottom: 4px; margin-bottom: 4px; border-bottom: 1px solid ${COLORS.border}; }
.signature-image img { max-width: 80%; max-height: 52px; }`;

const PHOTO_RULES = `
.photo { position: relative; border-radius: 6px; overflow: hidden; background: ${COLORS.background}; }
.photo > * { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain; }
.photo path { fill: none; stroke-linecap: round; stroke-linejoin: round; }
.photo-row { display: flex; gap: 10px; margin-top: 12px; }
.photo-row figure { flex-basis: 0; counter-increment: photo; }
.photo-row figcaption { margin-top: 4px; }
.photo-row figcaption::before { content: 'Photo ' counter(photo); }
.columns > .photo-row { flex: none; }`;

export function buildStylesheet(brandColor: string): string {
  return [
    `:root { --brand: ${getLegibleColor(brandColor)}; }`,
    BASE_RULES,
    COVER_RULES,
    COMPONENT_RULES,
    PHOTO_RULES,
    ...TONE_RULES,
  ].join('\n');
}
