interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: Record<string, unknown> | null;
}

/**
 * Returns the prop `name` of the components that rendered `element`.
 * react-native-web drops props that only a phone uses, such as `hitSlop`, so
 * they are read from the React tree, up to the parent element.
 */
export function getNativeProp(element: Element, name: string): unknown {
  const [, elementFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ??
    [];
  let fiber = (elementFiber as Fiber | undefined)?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.memoizedProps?.[name] !== undefined) {
      return fiber.memoizedProps[name];
    }
    fiber = fiber.return;
  }
  return undefined;
}
