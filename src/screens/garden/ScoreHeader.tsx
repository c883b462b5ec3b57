import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { StatusPill } from '../../components/shared/StatusPill';
import { IconCircle } from '../../components/visual/IconCircle';
import { isRipe } from '../../services/garden/gardenRules';
import { SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useBreakpoint } from '../../theme/useBreakpoint';
import type { GardenState } from '../../types/garden';
import { getPlantName } from './gardenText';
import { MOVE_VISUALS } from './moveVisuals';
import { PlantBadge } from './PlantBadge';
import { SpringIn } from './SpringIn';

export const SCORE_HEADER_HEIGHT = 58;
export const SCORE_ICON_SIZE = 44;

interface ScoreHeaderProps {
  garden: GardenState;
  /** Harvested plants that are still flying to the score, which counts them on arrival. */
  pendingPoints: number;
}

export function ScoreHeader({
  garden: { plots, harvestScore, harvestTally },
  pendingPoints,
}: ScoreHeaderProps): ReactElement {
  const { t } = useTranslation('garden');
  const { isNarrow } = useBreakpoint();
  const visibleScore = harvestScore - pendingPoints;
  const ripeCount = plots.filter(isRipe).length;
  return (
    <View style={styles.header}>
      <IconCircle {...MOVE_VISUALS.harvest} size={SCORE_ICON_SIZE} />
      <View accessible aria-label={t('scoreLabel', { score: harvestScore })}>
        <AppText variant="overline" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('score')}
        </AppText>
        <SpringIn key={visibleScore} style={styles.score}>
          <AppText variant="metric" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {visibleScore}
          </AppText>
        </SpringIn>
      </View>
      <View style={styles.summary}>
        {/* At large text a second line would push the board's last row out of view. */}
        {ripeCount > 0 && !isNarrow && (
          <StatusPill
            accent="warning"
            label={t('readyCount', { count: ripeCount })}
            style={styles.pill}
          />
        )}
        {harvestTally.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.tallyScroll}
            contentContainerStyle={styles.tally}
          >
            {harvestTally.map(({ plant, count }) => (
              <View
                key={plant}
                accessible
                role="img"
                aria-label={t('tallyLabel', {
                  name: getPlantName(t, plant),
                  count,
                })}
                style={styles.tallyItem}
              >
                <PlantBadge plant={plant} size={28} />
                <AppText
                  variant="mono"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {count}
                </AppText>
              </View>
            ))}
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SCORE_HEADER_HEIGHT,
  },
  score: { alignSelf: 'flex-start' },
  summary: { flex: 1, gap: SPACING.xs },
  pill: { alignSelf: 'flex-end' },
  tallyScroll: { flexGrow: 0 },
  tally: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
  tallyItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
