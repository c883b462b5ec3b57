import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  FadeIn,
  ReduceMotion,
  useReducedMotion,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MOTION, RADII, SPACING } from '../../theme/tokens';
import { SheetBody, type SheetBodyProps } from './SheetBody';
import { useSheetLifecycle } from './useSheetLifecycle';

const MAX_WIDTH = 560;
const MIN_HEIGHT = 80;
const OPEN_ANIMATION = {
  duration: MOTION.sheetOpenMs,
  easing: Easing.out(Easing.cubic),
};
const FADE_IN = FadeIn.duration(MOTION.fadeMs).reduceMotion(ReduceMotion.Never);
const DRAG_THRESHOLDS: [number, number] = [-8, 8];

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
  const { variant } = bodyProps;
  const { hasOpened, ...lifecycleProps } = useSheetLifecycle({
    isOpen,
    onClose: bodyProps.onClose,
    onAfterClose,
  });

  const windowSize = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const [bodyHeight, setBodyHeight] = useState(0);
  // The gap also matters after a rotation, when the library ignores a position of 0.
  const maxHeight = windowSize.height - topInset - SPACING.xl;
  const height =
    variant === 'list'
      ? maxHeight
      : Math.min(maxHeight, Math.max(MIN_HEIGHT, bodyHeight));
  const snapPoints = useMemo(() => [height], [height]);

  return (
    <BottomSheetModal
      {...lifecycleProps}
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
    >
      <SheetBody
        {...bodyProps}
        hasOpened={hasOpened}
        isClosing={!isOpen}
        isScrollable={bodyHeight > maxHeight}
        onMeasure={setBodyHeight}
      />
    </BottomSheetModal>
  );
}

/** With reduced motion the library skips the slide, so the sheet fades in. */
function ModalLayer({ children }: PropsWithChildren): ReactElement {
  return (
    <Animated.View
      aria-modal
      entering={useReducedMotion() ? FADE_IN : undefined}
      style={[StyleSheet.absoluteFill, useStyles().layer]}
    >
      {children}
    </Animated.View>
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
