import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { BareInput, type BareInputProps } from './BareInput';
import { ErrorText } from './ErrorText';

interface TextFieldProps extends BareInputProps {
  /** Shown above the field, and its accessible name. */
  label: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  error?: string | null;
}

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.container}>
      <AppText variant="label">{label}</AppText>
      <BareInput
        aria-label={label}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.field,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
      {!!error && <ErrorText text={error} />}
      {!error && hint !== undefined && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  container: { gap: 6 },
  field: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.raised,
  },
  multiline: { minHeight: 96, maxHeight: 200 },
  focused: { borderColor: accents.primary.fill },
  invalid: { borderColor: accents.error.color },
}));
