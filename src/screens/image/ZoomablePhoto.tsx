import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { StoredPhoto } from './StoredPhoto';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** The offset that keeps the scaled frame covering a viewport of `length`. */
function limitOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch or double-tap to zoom, drag to move. */
export function ZoomablePhoto({ path }: { path: string }): ReactElement {
  const { t } = useTranslation('image');
  const viewport = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(event => {
      scale.value = clamp(scale.value * event.scaleChange, 1, MAX_SCALE);
    }),
    Gesture.Pan().onChange(event => {
      offsetX.value = limitOffset(
        offsetX.value + event.changeX,
        viewport.value.width,
        scale.value,
      );
      offsetY.value = limitOffset(
        offsetY.value + event.changeY,
        viewport.value.height,
        scale.value,
      );
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.value = withTiming(scale.value > 1 ? 1 : DOUBLE_TAP_SCALE);
      }),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: limitOffset(
          offsetX.value,
          viewport.value.width,
          scale.value,
        ),
      },
      {
        translateY: limitOffset(
          offsetY.value,
          viewport.value.height,
          scale.value,
        ),
      },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) =>
          viewport.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <StoredPhoto
            path={path}
            alt={t('photo.label')}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
