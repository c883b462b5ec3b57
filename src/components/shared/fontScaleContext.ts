import { createContext } from 'react';
import { MAX_FONT_SCALE } from '../../theme/typography';

/** The default `maxFontSizeMultiplier` of AppText. A bar of fixed position lowers it for its content. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
