import { Dimensions } from 'react-native';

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
  return fontScale => {
    currentScale = fontScale;
    document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
