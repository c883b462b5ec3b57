import { expect, type Page } from '@playwright/test';
import type { Insets } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../src/theme/tokens';

/** Runs in the page, so it refers to nothing else in this module. */
function findViolations(minTouchSize: number) {
  const CHECKABLE = '[role=switch], [role=radio], [role=checkbox]';
  const WITH_ROLE = `button, a[href], input, textarea, [role=button], [role=link], [role=slider], [role=tab], ${CHECKABLE}`;

  function getName(element: HTMLElement) {
    return (element.ariaLabel ?? element.textContent).trim();
  }

  function findControlDefects(element: HTMLElement) {
    if (!element.matches(WITH_ROLE)) {
      // A Pressable has a tab index, and a Text has a direction or is a span.
      const isPressable =
        element.matches('[tabindex], [dir=auto], span') &&
        window.getNativeProp(element, 'onPress') !== undefined;
      return [isPressable && !element.role && 'has no role'];
    }
    const hitSlop = window.getNativeProp(element, 'hitSlop') ?? {};
    const {
      top = 0,
      bottom = 0,
      left = 0,
      right = 0,
    } = typeof hitSlop === 'number'
      ? { top: hitSlop, bottom: hitSlop, left: hitSlop, right: hitSlop }
      : (hitSlop as Insets);
    // Offset sizes ignore the transform of a press or an entrance.
    const width = element.offsetWidth + left + right;
    const height = element.offsetHeight + top + bottom;
    const isInline = getComputedStyle(element).display === 'inline';
    return [
      getName(element) === '' && 'has no name',
      element.matches(CHECKABLE) && !element.ariaChecked && 'has no state',
      !isInline &&
        Math.min(width, height) < minTouchSize &&
        `has a target of ${width}x${height}`,
    ];
  }

  function isInHorizontalScroller({ parentElement }: Element): boolean {
    return (
      parentElement !== null &&
      (getComputedStyle(parentElement).overflowX === 'auto' ||
        isInHorizontalScroller(parentElement))
    );
  }

  // The page itself clips, so an overflow shows as text or a control beyond the window.
  function isOverflowing(element: HTMLElement) {
    const { left, right } = element.getBoundingClientRect();
    return (
      element.matches(`[dir=auto], ${WITH_ROLE}`) &&
      (left < -1 || right > innerWidth + 1) &&
      !isInHorizontalScroller(element)
    );
  }

  return [...document.querySelectorAll<HTMLElement>('#root *')]
    .filter(
      element =>
        element.checkVisibility({ opacityProperty: true }) &&
        element.closest('[aria-hidden=true]') === null,
    )
    .flatMap(element =>
      [
        ...findControlDefects(element),
        isOverflowing(element) && 'overflows the window',
      ]
        .filter(Boolean)
        .map(
          defect =>
            `${element.role ?? element.localName} "${getName(element).slice(0, 50)}" ${defect}`,
        ),
    );
}

export function getAccessibilityViolations(page: Page) {
  return page.evaluate(findViolations, MIN_TOUCH_SIZE);
}

/**
 * Fails the test, without stopping it, when a control lacks a role, a name or a
 * state, when its target is too small, or when content overflows horizontally.
 */
export async function expectAccessible(page: Page, stateName: string) {
  expect
    .soft(await getAccessibilityViolations(page), `violations in ${stateName}`)
    .toEqual([]);
}
