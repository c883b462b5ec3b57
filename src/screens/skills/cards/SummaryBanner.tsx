import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { AppText } from '../../../components/shared/AppText';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

const RING_RADII = [44, 78, 112, 146];

interface SummaryBannerProps {
  title: string;
  subtitle: string;
}

export function SummaryBanner({
  title,
  subtitle,
}: SummaryBannerProps): ReactElement {
  const { accents, colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={styles.banner}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={accents.primary.color} />
              <Stop offset="1" stopColor={accents.skills.color} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          {RING_RADII.map(radius => (
            <Circle
              key={radius}
              cx="96%"
              cy="0"
              r={radius}
              fill="none"
              stroke={colors.onAccent}
              strokeOpacity={0.16}
            />
          ))}
        </Svg>
      </View>
      <AppText
        variant="display"
        tone="onAccent"
        role="heading"
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </AppText>
      {subtitle !== '' && (
        <AppText variant="label" tone="onAccent">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 2, padding: SPACING.lg, paddingTop: SPACING.xxl },
});
