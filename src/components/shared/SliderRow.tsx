import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { AccentName } from '../../theme/themes';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { FONTS } from '../../theme/typography';
import { useFontScale } from '../../theme/useFontScale';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { BareInput } from './BareInput';
import { clampToRange, parseRangeInput } from './parseRangeInput';

const INPUT_WIDTH = 68;

interface SliderRowProps {
  /** Names the slider; the number field is named "<label> value". */
  label: string;
  /** One plain sentence on what the value does. */
  description: string;
  value: number;
  min: number;
  max: number;
  /** Step of the slider. A step below 1 lets the field take two decimals. */
  step: number;
  /** Receives only values within the range. */
  onChange: (value: number) => void;
  accent?: AccentName;
}

export function SliderRow({
  label,
  description,
  value,
  min,
  max,
  step,
  onChange,
  accent = 'primary',
}: SliderRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, accents } = useTheme();
  const styles = useStyles();
  const fontScale = useFontScale();
  const range = { min, max, fractionDigits: step < 1 ? 2 : 0 };
  /** The field's text while the user types or drags. */
  const [pendingText, setPendingText] = useState<string | null>(null);
  const [previousValue, setPreviousValue] = useState(value);
  if (previousValue !== value) {
    setPreviousValue(value);
    // A change from elsewhere, such as a reset, replaces the pending text.
    if (pendingText !== null && parseRangeInput(pendingText, range) !== value) {
      setPendingText(null);
    }
  }

  // Every keystroke is applied: a number pad has no return key, and closing a sheet sends no blur.
  const handleChangeText = (text: string): void => {
    setPendingText(text);
    const typedValue = parseRangeInput(text, range);
    if (typedValue !== null) {
      onChange(typedValue);
    }
  };

  // A drag is applied at its end. A screen reader changes the value without a drag.
  const isDraggingRef = useRef(false);
  const handleSliderChange = (position: number): void => {
    const sliderValue = clampToRange(position, range);
    setPendingText(isDraggingRef.current ? String(sliderValue) : null);
    if (!isDraggingRef.current && sliderValue !== value) {
      onChange(sliderValue);
    }
  };

  return (
    <View>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="label">{label}</AppText>
          <AppText variant="caption" tone="muted">
            {description}
          </AppText>
        </View>
        <BareInput
          aria-label={t('sliderValue', { label })}
          value={pendingText ?? String(value)}
          inputMode={range.fractionDigits > 0 ? 'decimal' : 'numeric'}
          selectTextOnFocus
          onChangeText={handleChangeText}
          onBlur={() => setPendingText(null)}
          style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
        />
      </View>
      <Slider
        accessibilityLabel={label}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        minimumTrackTintColor={accents[accent].fill}
        maximumTrackTintColor={colors.track}
        thumbTintColor={accents[accent].fill}
        onSlidingStart={() => {
          isDraggingRef.current = true;
        }}
        onValueChange={handleSliderChange}
        onSlidingComplete={position => {
          isDraggingRef.current = false;
          handleSliderChange(position);
        }}
        style={styles.slider}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: 2 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: FONTS.monoSemiBold,
    textAlign: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.raised,
  },
  slider: { height: MIN_TOUCH_SIZE },
}));
