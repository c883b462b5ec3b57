import { useContext, useMemo, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SvgXml } from 'react-native-svg';
import { typesetFormula } from '../../services/markdown/typesetFormula';
import { getToneColor } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import { TYPOGRAPHY } from '../../theme/typography';
import { useFontScale } from '../../theme/useFontScale';
import { useTheme } from '../../theme/useTheme';
import { AppearanceContext } from './appearance';

/** TeX's letters are smaller than Inter's at the same font size. */
const FORMULA_SCALE = 1.1;
/** Share of the window that a line of a message is sure to have. */
const MAX_INLINE_WIDTH_FRACTION = 0.7;

/** Any deeper, and an inline formula would overlap the next line. */
const MAX_INLINE_DEPTH_EM = 0.4;

export interface FormulaProps {
  tex: string;
  isDisplay: boolean;
  /** A block scrolls when it is too wide. An inline formula, which must be inside a Text, shrinks. */
  isBlock: boolean;
  /** Shown for TeX that cannot be drawn. */
  fallback: ReactElement;
}

export function Formula({
  tex,
  isDisplay,
  isBlock,
  fallback,
}: FormulaProps): ReactElement {
  const { variant, tone } = useContext(AppearanceContext);
  const color = getToneColor(useTheme(), tone);
  const windowWidth = useWindowDimensions().width;
  const fontScale = useFontScale();
  const formula = useMemo(
    () => typesetFormula(tex, isDisplay),
    [tex, isDisplay],
  );
  if (formula === null) {
    return fallback;
  }
  const maxWidth = isBlock ? Infinity : windowWidth * MAX_INLINE_WIDTH_FRACTION;
  const fontSize = TYPOGRAPHY[variant].fontSize * FORMULA_SCALE * fontScale;
  const emSize = Math.min(fontSize, maxWidth / formula.widthEm);
  const size = {
    width: formula.widthEm * emSize,
    height: formula.heightEm * emSize,
  };
  // A view inside a Text stands on the baseline, so the formula is lowered by its depth.
  const baselineStyle = !isBlock && {
    transform: [
      { translateY: Math.min(formula.depthEm, MAX_INLINE_DEPTH_EM) * emSize },
    ],
  };
  const drawing = (
    <View accessible role="img" aria-label={tex} style={[size, baselineStyle]}>
      <SvgXml xml={formula.xml} color={color} {...size} />
    </View>
  );
  return isBlock ? (
    <ScrollView horizontal contentContainerStyle={styles.block}>
      {drawing}
    </ScrollView>
  ) : (
    drawing
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xs },
});
