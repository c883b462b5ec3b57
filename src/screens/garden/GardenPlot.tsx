import { memo, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/shared/AppText';
import { isRipe } from '../../services/garden/gardenRules';
import { RADII } from '../../theme/tokens';
import { RIPE_STAGE, type Plot } from '../../types/garden';
import { SoilArt } from './artwork/GroundArt';
import { PALETTE } from './artwork/palette';
import { ParticleArt } from './artwork/ParticleArt';
import { PlantArt } from './artwork/PlantArt';
import { getPlotFrame } from './boardGeometry';
import { describePlot } from './gardenText';
import { SpringIn } from './SpringIn';

const SOAK_DURATION_MS = 600;

interface GardenPlotProps {
  plot: Plot;
  plotNumber: number;
  boardSize: number;
}

export const GardenPlot = memo(function GardenPlot({
  plot,
  plotNumber,
  boardSize,
}: GardenPlotProps): ReactElement {
  const { t } = useTranslation('garden');
  const { x, y, size } = getPlotFrame(plotNumber, boardSize);
  const { plant, stage, watered } = plot;
  const isPlanted = plant !== undefined;
  const dotSize = size * 0.05;

  const wetOpacity = useSharedValue(watered ? 1 : 0);
  useEffect(() => {
    wetOpacity.value = withTiming(watered ? 1 : 0, {
      duration: SOAK_DURATION_MS,
      reduceMotion: ReduceMotion.Never,
    });
  }, [watered, wetOpacity]);
  const wetStyle = useAnimatedStyle(() => ({ opacity: wetOpacity.value }));

  return (
    <View
      accessible
      role="img"
      aria-label={describePlot(t, plot, plotNumber)}
      style={[styles.plot, { left: x, top: y, width: size, height: size }]}
    >
      <SoilArt size={size} isWet={false} isPlanted={isPlanted} />
      <Animated.View style={[StyleSheet.absoluteFill, wetStyle]}>
        <SoilArt size={size} isWet isPlanted={isPlanted} />
        <View style={styles.drop}>
          <ParticleArt kind="drop" size={size * 0.12} />
        </View>
      </Animated.View>
      {isRipe(plot) && (
        <View style={[styles.ripeOutline, { borderRadius: size * 0.14 }]} />
      )}
      {isPlanted && (
        <>
          <SpringIn key={`${plant}/${stage}`} style={styles.plant}>
            <PlantArt plant={plant} stage={stage} size={size} />
          </SpringIn>
          <View style={[styles.stageDots, { gap: dotSize * 0.7 }]}>
            {Array.from({ length: RIPE_STAGE }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.dot,
                  {
                    width: dotSize,
                    height: dotSize,
                    opacity: index < stage ? 1 : 0.3,
                  },
                ]}
              />
            ))}
          </View>
        </>
      )}
      <AppText variant="mono" maxFontSizeMultiplier={1.2} style={styles.number}>
        {plotNumber}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { position: 'absolute' },
  plant: { position: 'absolute', top: 0, left: 0, transformOrigin: '50% 80%' },
  drop: { position: 'absolute', top: '6%', right: '6%' },
  number: { position: 'absolute', top: '4%', left: '8%', color: PALETTE.label },
  ripeOutline: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderColor: PALETTE.ripeOutline,
  },
  stageDots: {
    position: 'absolute',
    bottom: '7%',
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'center',
  },
  dot: { borderRadius: RADII.full, backgroundColor: PALETTE.label },
});
