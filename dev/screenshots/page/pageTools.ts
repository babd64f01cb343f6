// Bundled into the page before the app loads.
import { auditPage } from './auditPage';
import { listExposedElements } from './elements';
import { setFontScale } from './fontScale';

const STABLE_FRAME_COUNT = 6;
/** A spinner never stops changing the page. */
const MAX_FRAME_COUNT = 45;
const SCROLL_OVERLAP_PX = 60;

/** Resolves once the page has stopped changing and scrolling, and its images have loaded. */
async function waitUntilStable(): Promise<void> {
  let stableFrameCount = 0;
  const resetCount = (): void => void (stableFrameCount = 0);
  const observer = new MutationObserver(resetCount);
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  document.addEventListener('scroll', resetCount, true);

  for (
    let frame = 0;
    frame < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT;
    frame += 1
  ) {
    await new Promise(requestAnimationFrame);
    stableFrameCount = [...document.images].every(({ complete }) => complete)
      ? stableFrameCount + 1
      : 0;
  }

  observer.disconnect();
  document.removeEventListener('scroll', resetCount, true);
}

function findScrollView(): HTMLElement | undefined {
  return listExposedElements('div').find(
    (element) =>
      element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto',
  );
}

/** Scrolls the content down by one viewport. Returns false when nothing more came into view. */
function scrollDown(): boolean {
  const scrollView = findScrollView();
  if (!scrollView) return false;
  const previousOffset = scrollView.scrollTop;
  scrollView.scrollTop += scrollView.clientHeight - SCROLL_OVERLAP_PX;
  return scrollView.scrollTop - previousOffset > SCROLL_OVERLAP_PX;
}

function scrollToTop(): void {
  const scrollView = findScrollView();
  if (scrollView) scrollView.scrollTop = 0;
}

const pageTools = { auditPage, scrollDown, scrollToTop, setFontScale, waitUntilStable };

declare global {
  interface Window {
    pageTools: typeof pageTools;
  }
}

window.pageTools = pageTools;
