const STABLE_FRAME_COUNT = 6;
/** A spinner never stops changing the page. */
const MAX_FRAME_COUNT = 45;

/** Resolves once the page has stopped changing and scrolling, and its images have loaded. */
export async function waitUntilStable(): Promise<void> {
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
