import { Dimensions } from 'react-native';

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = {
  width: 820,
  height: 1180,
  scale: 2,
  fontScale: 1,
};

/** Call it before rendering. Jest's own window is 750 points wide, which has the tablet layouts. */
export function setWindowSize(size: typeof PHONE_WINDOW): void {
  Dimensions.set({ window: size, screen: size });
}
