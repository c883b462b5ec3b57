import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { FONTS } from '../../theme/typography';
import { useFontScale } from '../../theme/useFontScale';
import { AppText } from '../shared/AppText';
import { BareInput } from '../shared/BareInput';
import { parseRangeInput } from '../shared/parseRangeInput';

const INPUT_WIDTH = 56;

interface TimePartInputProps {
  label: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

function TimePartInput({
  label,
  value,
  max,
  onChange,
}: TimePartInputProps): ReactElement {
  const styles = useStyles();
  const fontScale = useFontScale();
  const [pendingText, setPendingText] = useState<string | null>(null);

  // Every keystroke is applied: a number pad has no return key.
  function applyText(text: string): void {
    const typedValue = parseRangeInput(text, {
      min: 0,
      max,
      fractionDigits: 0,
    });
    setPendingText(Number(text) > max ? null : text);
    if (typedValue !== null) {
      onChange(typedValue);
    }
  }

  return (
    <BareInput
      aria-label={label}
      value={pendingText ?? String(value).padStart(2, '0')}
      inputMode="numeric"
      maxLength={2}
      selectTextOnFocus
      onChangeText={applyText}
      onBlur={() => setPendingText(null)}
      style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
    />
  );
}

interface TimeOfDayFieldProps {
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}

/** The hour and the minute of `value`, on the 24-hour clock. */
export function TimeOfDayField({
  label,
  value,
  onChange,
}: TimeOfDayFieldProps): ReactElement {
  const { t } = useTranslation('actions');
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.inputs}>
        <TimePartInput
          label={t('schedule.hour')}
          value={value.getHours()}
          max={23}
          onChange={hours => onChange(setHours(value, hours))}
        />
        <AppText aria-hidden variant="title">
          :
        </AppText>
        <TimePartInput
          label={t('schedule.minute')}
          value={value.getMinutes()}
          max={59}
          onChange={minutes => onChange(setMinutes(value, minutes))}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  inputs: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: FONTS.monoSemiBold,
    textAlign: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.raised,
  },
}));
