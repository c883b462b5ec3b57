import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Container } from '../../services/markdown/blocks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { TYPOGRAPHY } from '../../theme/typography';
import { useFontScale } from '../../theme/useFontScale';
import { AppText } from '../shared/AppText';
import { Icon } from '../visual/Icon';
import { AppearanceContext } from './appearance';

const BULLET_WIDTH = 18;
const NUMBER_WIDTH = 24;
const DIGIT_WIDTH = 9;

interface ContainerGutterProps {
  container: Container;
  /** True beside the container's first block, which carries the marker. */
  isOpening: boolean;
}

function TaskMarker({
  isChecked,
  width,
  height,
}: {
  isChecked: boolean;
  width: number;
  height: number;
}): ReactElement {
  const { t } = useTranslation('markdown');
  return (
    <View
      accessible
      role="img"
      aria-label={t(isChecked ? 'taskDone' : 'taskOpen')}
      style={{ width, height, justifyContent: 'center' }}
    >
      <Icon
        icon={isChecked ? SquareCheck : Square}
        size={16}
        tone={isChecked ? 'success' : 'muted'}
      />
    </View>
  );
}

/** What a quote or a list item puts to the left of a block: a bar, a marker or an indent. */
export const ContainerGutter = memo(function ContainerGutter({
  container,
  isOpening,
}: ContainerGutterProps): ReactElement {
  const styles = useStyles();
  const { variant } = useContext(AppearanceContext);
  const fontScale = useFontScale();
  if (container.kind === 'quote') {
    return <View style={styles.quoteBar} />;
  }
  const { number, isChecked } = container;
  const isBullet = number === undefined && isChecked === undefined;
  const width =
    fontScale *
    (isBullet
      ? BULLET_WIDTH
      : NUMBER_WIDTH + DIGIT_WIDTH * (String(number ?? 0).length - 1));
  if (!isOpening) {
    return <View style={{ width }} />;
  }
  if (isChecked !== undefined) {
    return (
      <TaskMarker
        isChecked={isChecked}
        width={width}
        height={TYPOGRAPHY[variant].lineHeight * fontScale}
      />
    );
  }
  return (
    <AppText
      variant={variant}
      tone="muted"
      aria-hidden={isBullet}
      style={{ minWidth: width }}
    >
      {isBullet ? '•' : `${number}.`}
    </AppText>
  );
});

const useStyles = createThemedStyles(({ accents }) => ({
  quoteBar: {
    width: 3,
    marginRight: SPACING.md,
    backgroundColor: accents.primary.border,
  },
}));
