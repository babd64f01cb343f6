import { SIZES } from '@/constants/theme';
import type { Insets } from 'react-native';
import { listExposedElements, readNativeProp } from './elements';

const CONTROL_SELECTOR = 'button, input, textarea, [tabindex="0"]';
const TEXT_SELECTOR = '[dir="auto"]';
const TOLERANCE_PX = 1;

/** The canvas gives a tap beside a wall's label the same result, and pans it out of view. */
const WALL_LABEL_PATTERN = /^Wall [A-Z]+, /;

function getName(element: HTMLElement): string {
  // The icon font's glyphs are private-use characters.
  const name = element.ariaLabel ?? element.innerText.replace(/\p{Private_Use}/gu, '');
  return name.replace(/\s+/g, ' ').trim().slice(0, 60);
}

function listControlProblems(control: HTMLElement): string[] {
  const name = getName(control);
  const {
    top = 0,
    right = 0,
    bottom = 0,
    left = 0,
  } = readNativeProp<Insets>(control, 'hitSlop') ?? {};
  const width = control.offsetWidth + left + right;
  const height = control.offsetHeight + top + bottom;

  const problems = [];
  if (!control.matches('[role], button, input, textarea')) problems.push(`"${name}" has no role`);
  if (name === '') problems.push(`A control has no name: ${control.outerHTML.slice(0, 120)}`);
  if (Math.min(width, height) < SIZES.touchTarget) {
    problems.push(`"${name}" has a target of ${width} × ${height}`);
  }
  return problems;
}

/** Returns whether an ancestor that does not scroll sideways cuts off a side of `element`. */
function isClipped(element: HTMLElement): boolean {
  const { left, right } = element.getBoundingClientRect();
  for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
    const { overflowX } = getComputedStyle(ancestor);
    if (overflowX === 'auto' || overflowX === 'scroll') return false;
    if (overflowX === 'visible') continue;
    const bounds = ancestor.getBoundingClientRect();
    if (left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX) return true;
  }
  return false;
}

function listAuditedElements(selector: string): HTMLElement[] {
  return listExposedElements(selector).filter(
    (element) => !WALL_LABEL_PATTERN.test(element.closest('[aria-label]')?.ariaLabel ?? ''),
  );
}

/** Lists each control without a role, a name or a full touch target, and each horizontal overflow. */
export function auditPage(): string[] {
  return [
    ...listAuditedElements(CONTROL_SELECTOR).flatMap(listControlProblems),
    ...listAuditedElements(`${CONTROL_SELECTOR}, ${TEXT_SELECTOR}`)
      .filter(isClipped)
      .map((element) => `"${getName(element)}" overflows horizontally`),
  ];
}
