import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { memo, useMemo, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { extendLastStroke, getStrokePath, type Stroke } from '../../../domain/drawing/stroke';

interface DrawingSurfaceProps {
  accessibilityLabel: string;
  /** The color and width of the next stroke. */
  color: string;
  width: number;
  /** The number of dp in one unit of `strokes` and `width`. */
  scale?: number;
  strokes: Stroke[];
  setStrokes: Dispatch<SetStateAction<Stroke[]>>;
}

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }): ReactElement {
  return (
    <Path
      path={getStrokePath(stroke)}
      color={stroke.color}
      style="stroke"
      strokeWidth={stroke.width}
      strokeCap="round"
      strokeJoin="round"
    />
  );
});

/** A transparent layer that fills its parent and turns one finger's movement into strokes. */
export function DrawingSurface({
  accessibilityLabel,
  color,
  width,
  scale = 1,
  strokes,
  setStrokes,
}: DrawingSurfaceProps): ReactElement {
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('drawing')
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(({ x, y }) =>
          setStrokes((previous) => [...previous, { color, width, points: [{ x: x / scale, y: y / scale }] }]),
        )
        .onUpdate(({ x, y }) => setStrokes((previous) => extendLastStroke(previous, { x: x / scale, y: y / scale }))),
    [color, scale, setStrokes, width],
  );

  // On Android a modal is a separate window, which the app's own gesture root does not cover.
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={panGesture}>
        <View accessible role="img" aria-label={accessibilityLabel} style={styles.fill}>
          <Canvas style={styles.fill}>
            <Group transform={[{ scale }]}>
              {strokes.map((stroke, index) => (
                <StrokePath key={index} stroke={stroke} />
              ))}
            </Group>
          </Canvas>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
