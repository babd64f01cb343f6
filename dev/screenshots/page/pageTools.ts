// Bundled into the page before the app loads.
import { auditPage } from './auditPage';
import { listExposedElements } from './elements';
import { setFontScale } from './fontScale';
import { waitUntilStable } from './waitUntilStable';

const SCROLL_OVERLAP_PX = 60;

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
