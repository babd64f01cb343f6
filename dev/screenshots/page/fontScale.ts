import { readNativeProp } from './elements';
import { waitUntilStable } from './waitUntilStable';

const SHRINK_STEP = 0.05;

/** A finished animation overrides a style without changing the attribute that React owns. */
let styleOverrides: Animation[] = [];

function scaleText(element: HTMLElement, fontScale: number): void {
  if (readNativeProp(element, 'allowFontScaling') === false) return;
  const { fontSize, lineHeight } = getComputedStyle(element);

  function applyScale(scale: number): void {
    const style = {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
    const animation = element.animate(style, { fill: 'forwards' });
    styleOverrides.push(animation);
  }

  let scale = Math.min(
    fontScale,
    readNativeProp<number>(element, 'maxFontSizeMultiplier') ?? fontScale,
  );
  applyScale(scale);
  if (!readNativeProp(element, 'adjustsFontSizeToFit')) return;
  const textRange = document.createRange();
  textRange.selectNodeContents(element);
  while (
    scale > 1 &&
    textRange.getBoundingClientRect().width > element.getBoundingClientRect().width
  ) {
    scale -= SHRINK_STEP;
    applyScale(scale);
  }
}

/** Simulates the system text size: the app reads `fontScale`, and text grows as its props allow. */
export async function setFontScale(fontScale: number): Promise<void> {
  const { dataset } = document.documentElement;
  if (Number(dataset.fontScale ?? 1) === fontScale) return;
  styleOverrides.forEach((animation) => animation.cancel());
  styleOverrides = [];

  dataset.fontScale = String(fontScale);
  visualViewport?.dispatchEvent(new Event('resize'));
  await waitUntilStable();

  if (fontScale === 1) return;
  const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea');
  elements.forEach((element) => scaleText(element, fontScale));
}
