import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { getToneColor, type Tone } from '../../theme/themes';
import {
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type TextVariant,
} from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `overline` for the overline variant, and to `text` otherwise. */
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = variant === 'overline' ? 'overline' : 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const color = getToneColor(useTheme(), tone);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, Text does not translate aria-live.
      accessibilityLiveRegion={
        textProps['aria-live'] === 'polite' ? 'polite' : undefined
      }
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
