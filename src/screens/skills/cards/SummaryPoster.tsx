import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { ClocheLogo } from '../../../components/visual/ClocheLogo';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADII, SPACING } from '../../../theme/tokens';
import { useBreakpoint } from '../../../theme/useBreakpoint';
import type { Summary } from '../../../types/toolPayload';
import { SummaryBanner } from './SummaryBanner';

/** A longer value, or any value in a smaller window, would wrap in the large type. */
const MAX_METRIC_LENGTH = 10;
const MIN_METRIC_WINDOW_WIDTH = 390;

interface SummaryPosterProps {
  summary: Summary;
  ref: Ref<View>;
}

/** The part of a summary card that is shared as a picture, so it holds no control. */
export function SummaryPoster({
  summary: { title, subtitle, figures, sections },
  ref,
}: SummaryPosterProps): ReactElement {
  const { t } = useTranslation('skills');
  const styles = useStyles();
  const { isNarrow, width } = useBreakpoint();
  const figureVariant =
    width >= MIN_METRIC_WINDOW_WIDTH &&
    figures.every(({ value }) => value.length <= MAX_METRIC_LENGTH)
      ? 'metric'
      : 'title';
  return (
    // Android captures only a view that has a native counterpart.
    <View ref={ref} collapsable={false} style={styles.poster}>
      <SummaryBanner title={title} subtitle={subtitle} />
      <View style={styles.body}>
        {figures.length > 0 && (
          <View style={styles.figures}>
            {figures.map(({ label, value }, index) => (
              <View
                key={index}
                accessible
                style={[styles.figure, isNarrow && styles.fullWidthFigure]}
              >
                <AppText variant="overline" tone="muted">
                  {label}
                </AppText>
                <AppText
                  variant={figureVariant}
                  tone="primary"
                  maxFontSizeMultiplier={1.4}
                >
                  {value}
                </AppText>
              </View>
            ))}
          </View>
        )}
        {sections.map(({ heading, items }, sectionIndex) => (
          <View key={sectionIndex} style={styles.section}>
            <AppText variant="overline" tone="skills">
              {heading}
            </AppText>
            {items.map((item, index) => (
              <View key={index} style={styles.item}>
                {items.length > 1 && (
                  <AppText variant="code" tone="skills">
                    {String(index + 1).padStart(2, '0')}
                  </AppText>
                )}
                <AppText selectable style={styles.fill}>
                  {item}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
      <View style={styles.footer}>
        <ClocheLogo size={20} />
        <AppText variant="caption" tone="muted" style={styles.fill}>
          {t('summary.credit')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  poster: {
    overflow: 'hidden',
    borderRadius: RADII.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  body: { gap: SPACING.lg, padding: SPACING.lg },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    padding: 10,
    borderRadius: RADII.button,
    backgroundColor: accents.primary.surface,
  },
  fullWidthFigure: { flexBasis: '100%' },
  section: { gap: SPACING.sm },
  item: { flexDirection: 'row', gap: 10 },
  fill: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
