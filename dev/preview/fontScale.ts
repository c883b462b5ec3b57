import { Dimensions } from 'react-native';
import { getNativeProp } from './nativeProps';

function setTextScale(element: HTMLElement, scale: number): void {
  element.style.setProperty('text-size-adjust', `${scale * 100}%`);
}

/** Scales all text by `fontScale`, up to the `maxFontSizeMultiplier` of each element. */
function scaleText(fontScale: number): void {
  setTextScale(document.body, fontScale);
  for (const element of document.querySelectorAll<HTMLElement>('[dir]')) {
    const maxScale = getNativeProp(element, 'maxFontSizeMultiplier');
    if (typeof maxScale === 'number') {
      setTextScale(element, Math.min(fontScale, maxScale));
    }
  }
}

/**
 * Returns a function that imitates the system's font scale. react-native-web
 * reports a fixed scale of 1, so this overwrites it after every resize; call it
 * before anything else subscribes to `Dimensions`.
 */
export function createFontScaleSetter(): (fontScale: number) => void {
  let currentScale = 1;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = currentScale;
  });
  const observer = new MutationObserver(() => scaleText(currentScale));
  return fontScale => {
    currentScale = fontScale;
    scaleText(fontScale);
    observer.disconnect();
    if (fontScale !== 1) {
      observer.observe(document.body, { childList: true, subtree: true });
    }
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
