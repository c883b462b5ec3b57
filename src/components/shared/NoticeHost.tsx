import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useAppStore } from '../../hooks/useAppContext';
import { useErrorText } from '../../hooks/useErrorText';
import type { Notice } from '../../store/noticeStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { APP_BAR_HEIGHT, RADII, SPACING } from '../../theme/tokens';
import { IconCircle } from '../visual/IconCircle';
import { AppText } from './AppText';
import { NOTICE_VISUALS } from './NoticePanel';

const MIN_VISIBLE_MS = 3000;
const READING_MS_PER_CHARACTER = 60;

type NoticeToastProps = ToastConfigParams<{ kind: Notice['kind'] }>;

const TOAST_CONFIG: ToastConfig = {
  notice: params => <NoticeToast {...params} />,
};

/** Shows the notices store as toasts below the app bar. Render it after SheetProvider, so that it lies above sheets. */
export function NoticeHost(): ReactElement {
  const notice = useAppStore('notices', state => state.notice);
  const getErrorText = useErrorText();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (notice === null) {
      return;
    }
    const text =
      notice.kind === 'error' ? getErrorText(notice.error) : notice.text;
    AccessibilityInfo.announceForAccessibility(text);
    Toast.show({
      type: 'notice',
      text1: text,
      props: { kind: notice.kind },
      visibilityTime: Math.max(
        MIN_VISIBLE_MS,
        text.length * READING_MS_PER_CHARACTER,
      ),
    });
  }, [notice, getErrorText]);

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + APP_BAR_HEIGHT + SPACING.md}
    />
  );
}

function NoticeToast({
  text1,
  props,
  isVisible,
  hide,
}: NoticeToastProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden={!isVisible} style={styles.frame}>
      <Pressable role="alert" onPress={() => hide()} style={styles.toast}>
        <IconCircle {...NOTICE_VISUALS[props.kind]} size={32} />
        <AppText variant="label" style={styles.text}>
          {text1}
        </AppText>
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { width: '100%', maxWidth: 480, paddingHorizontal: SPACING.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.message,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  text: { flex: 1 },
}));
