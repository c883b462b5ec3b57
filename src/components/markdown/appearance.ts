import { createContext } from 'react';
import type { Tone } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';

export interface MarkdownAppearance {
  variant: TextVariant;
  tone: Tone;
  blockGap: number;
}

export const NORMAL_APPEARANCE: MarkdownAppearance = {
  variant: 'message',
  tone: 'text',
  blockGap: SPACING.md,
};
export const MUTED_APPEARANCE: MarkdownAppearance = {
  variant: 'body',
  tone: 'muted',
  blockGap: SPACING.sm,
};

export const AppearanceContext = createContext(NORMAL_APPEARANCE);
