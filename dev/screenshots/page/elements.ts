interface Fiber {
  memoizedProps: Record<string, unknown> | null;
  return: Fiber | null;
  type: unknown;
}

/**
 * Returns a prop of the components that rendered `element`. It reads React's fiber, because
 * react-native-web leaves `hitSlop` and the font scaling props out of the DOM.
 */
export function readNativeProp<Value>(element: Element, propName: string): Value | undefined {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  // A string type marks the next DOM element up the tree.
  for (
    let fiber = hostFiber?.return;
    fiber && typeof fiber.type !== 'string';
    fiber = fiber.return
  ) {
    const value = fiber.memoizedProps?.[propName];
    if (value !== undefined) return value as Value;
  }
}

/** Lists the matches that a user can reach: not in another tab, an earlier screen or under a sheet. */
export function listExposedElements(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(selector)].filter(
    (element) => !element.closest('[aria-hidden="true"], [inert]') && element.checkVisibility(),
  );
}
