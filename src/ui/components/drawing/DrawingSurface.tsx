import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { memo, useMemo, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { extendLastStroke, getStrokePath, type Point, type Stroke } from '../../../domain/drawing/stroke';

interface DrawingSurfaceProps {
  accessibilityLabel: string;
  /** The color and width of the next stroke. */
  color: string;
  width: number;
  /** The number of dp in one unit of `strokes` and `width`. */
  scale: number;
  /** The distance in dp from the top edge to the origin of `strokes`. */
  originY?: number;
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
  scale,
  originY = 0,
  strokes,
  setStrokes,
}: DrawingSurfaceProps): ReactElement {
  const panGesture = useMemo(() => {
    const convertPoint = ({ x, y }: Point): Point => ({ x: x / scale, y: (y - originY) / scale });
    return Gesture.Pan()
      .withTestId('drawing')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((touch) => setStrokes((previous) => [...previous, { color, width, points: [convertPoint(touch)] }]))
      .onUpdate((touch) => setStrokes((previous) => extendLastStroke(previous, convertPoint(touch))));
  }, [color, originY, scale, setStrokes, width]);

  // On Android a modal is a separate window, which the app's own gesture root does not cover.
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={panGesture}>
        <View accessible role="img" aria-label={accessibilityLabel} style={styles.fill}>
          <Canvas style={styles.fill}>
            <Group transform={[{ translateY: originY }, { scale }]}>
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
