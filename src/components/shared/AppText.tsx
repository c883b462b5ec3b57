import { useContext, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { getToneColor, type Tone } from '../../theme/themes';
import { TYPOGRAPHY, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { MaxFontScaleContext } from './fontScaleContext';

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
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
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
