import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useServices } from '../../hooks/useAppContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '../../theme/typography';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { BareInput } from '../shared/BareInput';
import { IconButton } from '../shared/IconButton';

const MAX_FIELD_WINDOW_FRACTION = 0.2;

interface ComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name of the field. */
  placeholder: string;
  /** Receives the trimmed text, never an empty one. The caller clears `value`. */
  onSend: (text: string) => void;
  /** While true, the "Send" button is a "Stop" button. Typing stays possible. */
  isBusy?: boolean;
  onStop?: () => void;
  /** The return key sends, as suits one-line commands, and adds no line break. */
  isSentOnReturn?: boolean;
  /** A row above the field, such as a ChipRow. */
  options?: ReactNode;
}

/** The message field with its options. Place it in a BottomBar, or in the `bottomBar` of a frame. */
export function Composer({
  value,
  onChangeText,
  placeholder,
  onSend,
  isBusy = false,
  onStop,
  isSentOnReturn = false,
  options,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const maxHeight = useWindowDimensions().height * MAX_FIELD_WINDOW_FRACTION;
  // Above the keyboard of a phone in landscape, the options would cover the messages.
  const { isShort } = useBreakpoint();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const canSend = value.trim() !== '' && !isBusy;

  const sendText = (): void => {
    if (canSend) {
      haptics.trigger('light');
      onSend(value.trim());
    }
  };

  return (
    <>
      <View
        style={[styles.options, isShort && isKeyboardVisible && styles.hidden]}
      >
        {options}
      </View>
      <View style={styles.field}>
        <BareInput
          aria-label={placeholder}
          placeholder={placeholder}
          value={value}
          onChangeText={onChangeText}
          // A single line cannot wrap, so larger text would clip the placeholder.
          maxFontSizeMultiplier={
            isSentOnReturn ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE
          }
          multiline={!isSentOnReturn}
          enterKeyHint={isSentOnReturn ? 'send' : undefined}
          submitBehavior={isSentOnReturn ? 'submit' : 'newline'}
          onSubmitEditing={isSentOnReturn ? sendText : undefined}
          style={[styles.input, { maxHeight }]}
        />
        {isBusy && onStop ? (
          <IconButton
            icon={Square}
            isIconFilled
            variant="filled"
            accent="error"
            size={40}
            label={t('stop')}
            onPress={onStop}
          />
        ) : (
          <IconButton
            icon={ArrowUp}
            variant={canSend ? 'filled' : 'circle'}
            size={40}
            label={t('send')}
            isDisabled={!canSend}
            onPress={sendText}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { gap: SPACING.xs },
  hidden: { display: 'none' },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    padding: 3,
    paddingLeft: 14,
    borderRadius: RADII.composer,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  input: { flex: 1, minHeight: 44, paddingTop: 10, paddingBottom: 10 },
}));
