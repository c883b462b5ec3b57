import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WAVEFORM_BAR_COUNT } from '../../services/audio/levels';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const MIN_BAR_HEIGHT = 3;
/** The share of the width that the bars cover together. */
const BAR_FILL_PERCENT = 50;
const BAR_INDEXES = Array.from(
  { length: WAVEFORM_BAR_COUNT },
  (_, index) => index,
);

interface WaveformProps {
  /** Heights from 0 to 1. The rest of the timeline is drawn as dots. */
  bars: number[];
  height: number;
  /** The share of the timeline, from the start, that has the accent colour. */
  activeFraction?: number;
}

/** Decorative: the time beside it carries the information. */
export function Waveform({
  bars,
  height,
  activeFraction = 1,
}: WaveformProps): ReactElement {
  const { colors, accents } = useTheme();
  const activeCount = Math.min(
    bars.length,
    Math.ceil(activeFraction * WAVEFORM_BAR_COUNT),
  );
  return (
    <View aria-hidden style={[styles.row, { height }]}>
      {BAR_INDEXES.map(index => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(MIN_BAR_HEIGHT, (bars[index] ?? 0) * height),
              backgroundColor:
                index < activeCount ? accents.audio.fill : colors.strongBorder,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: {
    width: `${BAR_FILL_PERCENT / WAVEFORM_BAR_COUNT}%`,
    borderRadius: RADII.full,
  },
});
