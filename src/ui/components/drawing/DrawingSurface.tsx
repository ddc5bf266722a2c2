import { Canvas, Path } from '@shopify/react-native-skia';
import { memo, useMemo, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { extendLastStroke, getStrokePath, type Stroke } from '../../../domain/drawing/stroke';

interface DrawingSurfaceProps {
  accessibilityLabel: string;
  /** The color and width of the next stroke. */
  color: string;
  width: number;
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

/** A transparent layer that fills its parent and turns one finger's movement into strokes, in dp. */
export function DrawingSurface({
  accessibilityLabel,
  color,
  width,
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
        .onBegin(({ x, y }) => setStrokes((previous) => [...previous, { color, width, points: [{ x, y }] }]))
        .onUpdate(({ x, y }) => setStrokes((previous) => extendLastStroke(previous, { x, y }))),
    [color, setStrokes, width],
  );

  // On Android a modal is a separate window, which the app's own gesture root does not cover.
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={panGesture}>
        <View accessible accessibilityRole="image" accessibilityLabel={accessibilityLabel} style={styles.fill}>
          <Canvas style={styles.fill}>
            {strokes.map((stroke, index) => (
              <StrokePath key={index} stroke={stroke} />
            ))}
          </Canvas>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
