import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type LayoutChangeEvent, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { MaxFontScaleContext } from './fontScaleContext';
import { SheetContext, type SheetContextValue } from './sheetContext';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

/** Room below a focused input for its error text. */
const FOCUSED_INPUT_MARGIN = 48;

export interface SheetBodyProps extends SheetHeaderProps {
  /**
   * `content` fits the sheet to its children, which get the side margins, a gap
   * of 12 and scrolling. `list` fills the window and leaves all that to the
   * children: put a VirtualList in it.
   */
  variant?: 'content' | 'list';
  /** Actions pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

interface MeasuredSheetBodyProps extends SheetBodyProps {
  hasOpened: boolean;
  /** Touches are ignored while true, so that a double tap confirms only once. */
  isClosing: boolean;
  /** The content is taller than the sheet, so lines separate it from the header and the footer. */
  isScrollable: boolean;
  /** Receives the height at which nothing would scroll. */
  onMeasure: (height: number) => void;
}

export function SheetBody({
  variant = 'content',
  footer,
  children,
  hasOpened,
  isClosing,
  isScrollable,
  onMeasure,
  ...headerProps
}: MeasuredSheetBodyProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<TextInput | null>(null);
  const context = useMemo<SheetContextValue>(
    () => ({
      hasOpened,
      setFocusedInput(input) {
        focusedInputRef.current = input;
      },
    }),
    [hasOpened],
  );

  const [heights, setHeights] = useState({ header: 0, content: 0, footer: 0 });
  const measurePart =
    (part: keyof typeof heights) => (event: LayoutChangeEvent) => {
      const { height } = event.nativeEvent.layout;
      setHeights(previous => ({ ...previous, [part]: height }));
    };
  useEffect(
    () =>
      onMeasure(Math.ceil(heights.header + heights.content + heights.footer)),
    [heights, onMeasure],
  );

  const revealFocusedInput = (event: LayoutChangeEvent): void => {
    const viewportHeight = event.nativeEvent.layout.height;
    focusedInputRef.current?.measureLayout(
      contentRef.current!,
      (_left, top, _width, height) => {
        const offset = Math.min(
          top,
          top + height + FOCUSED_INPUT_MARGIN - viewportHeight,
        );
        scrollRef.current?.scrollTo({
          y: Math.max(0, offset),
          animated: false,
        });
      },
    );
  };

  return (
    <SheetContext value={context}>
      <View
        role="dialog"
        aria-label={headerProps.title}
        onAccessibilityEscape={headerProps.onClose}
        style={[styles.fill, isClosing && styles.inert]}
      >
        <View onLayout={measurePart('header')}>
          <SheetHeader {...headerProps} />
        </View>
        {variant === 'list' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <View
            style={[
              styles.fill,
              isScrollable && styles.topLine,
              isScrollable && !!footer && styles.bottomLine,
            ]}
            onLayout={revealFocusedInput}
          >
            <BottomSheetScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
            >
              <View
                ref={contentRef}
                onLayout={measurePart('content')}
                style={styles.content}
              >
                {children}
              </View>
            </BottomSheetScrollView>
          </View>
        )}
        <View
          onLayout={measurePart('footer')}
          style={{ paddingBottom: Math.max(insets.bottom, SPACING.md) }}
        >
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
            {footer && <View style={styles.footer}>{footer}</View>}
          </MaxFontScaleContext>
        </View>
      </View>
    </SheetContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  topLine: { borderTopWidth: 1, borderTopColor: colors.border },
  bottomLine: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
}));
