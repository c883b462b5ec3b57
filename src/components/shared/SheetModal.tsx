import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MOTION, RADII, SPACING } from '../../theme/tokens';
import { SheetBody, type SheetBodyProps } from './SheetBody';

const MAX_WIDTH = 560;
const MIN_HEIGHT = 80;
const OPEN_ANIMATION = {
  duration: MOTION.sheetOpenMs,
  easing: Easing.out(Easing.cubic),
};
const CLOSE_ANIMATION = {
  duration: MOTION.sheetCloseMs,
  easing: Easing.out(Easing.quad),
};

export interface SheetProps extends SheetBodyProps {
  isOpen: boolean;
  /** Runs once the sheet has left the screen. Open a system picker here: iOS drops one that opens earlier. */
  onAfterClose?: () => void;
}

/** One presentation of a Sheet: opens on mount, and closes for good when `isOpen` becomes false. */
export function SheetModal({
  isOpen,
  onAfterClose,
  ...bodyProps
}: SheetProps): ReactElement {
  const { onClose, variant } = bodyProps;
  const modalRef = useRef<BottomSheetModal>(null);
  const isDismissedRef = useRef(false);

  // The library keeps the first `onDismiss` that it sees during an animation.
  const dismissHandlerRef = useRef<(() => void) | null>(null);
  useLayoutEffect(() => {
    dismissHandlerRef.current = () => {
      isDismissedRef.current = true;
      if (isOpen) {
        onClose();
      }
      onAfterClose?.();
    };
    return () => {
      dismissHandlerRef.current = null;
    };
  });
  const handleDismiss = useCallback(() => dismissHandlerRef.current?.(), []);

  // A layout effect dismisses before the portal updates, so the content stays as it was while it slides away.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    if (isOpen) {
      modalRef.current?.present();
    } else if (!isDismissedRef.current) {
      modalRef.current?.dismiss(CLOSE_ANIMATION);
    }
  }, [isOpen]);

  // Subscribing once per presentation keeps the topmost sheet first in line.
  const onCloseRef = useRef(onClose);
  useLayoutEffect(() => {
    onCloseRef.current = onClose;
  });
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onCloseRef.current();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen]);

  const windowSize = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + SPACING.xl;
  const [bodyHeight, setBodyHeight] = useState(0);
  const maxHeight = windowSize.height - topInset;
  const height =
    variant === 'list'
      ? maxHeight
      : Math.min(maxHeight, Math.max(MIN_HEIGHT, bodyHeight));
  const snapPoints = useMemo(() => [height], [height]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      topInset={topInset}
      animationConfigs={OPEN_ANIMATION}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      // Without these limits the sheet's drag gesture takes the touches of sliders and chip rows.
      activeOffsetY={DRAG_THRESHOLDS}
      failOffsetX={DRAG_THRESHOLDS}
      handleComponent={null}
      backdropComponent={Scrim}
      backgroundComponent={Surface}
      containerComponent={ModalLayer}
      style={{
        marginHorizontal: Math.max(0, (windowSize.width - MAX_WIDTH) / 2),
      }}
      onDismiss={handleDismiss}
    >
      <SheetBody {...bodyProps} onMeasure={setBodyHeight} />
    </BottomSheetModal>
  );
}

const DRAG_THRESHOLDS: [number, number] = [-8, 8];

function ModalLayer({ children }: PropsWithChildren): ReactElement {
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, useStyles().layer]}>
      {children}
    </View>
  );
}

function Scrim(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, useStyles().scrim]}
    />
  );
}

function Surface({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().surface]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { pointerEvents: 'box-none' },
  scrim: { backgroundColor: colors.scrim },
  surface: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.sheet,
  },
}));
