import { useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Size } from '../../../domain/drawing/size';
import type { Stroke } from '../../../domain/drawing/stroke';
import { createStyleHook, MAX_FIXED_FONT_SCALE, SIZES, SPACING, useColors } from '../../theme/theme';
import { Text } from '../Text';
import { DrawingSurface } from './DrawingSurface';

/** The width of the area in the units of its strokes. */
const AREA_WIDTH = 360;
const STROKE_WIDTH = 2.5;
/** The position of the line, as a fraction of the height. */
const BASELINE_POSITION = 0.7;

interface SignatureAreaProps {
  hint: string;
  strokes: Stroke[];
  setStrokes: Dispatch<SetStateAction<Stroke[]>>;
}

/** Strokes are relative to the line, so they stay on it when the keyboard opens or the phone is rotated. */
export function SignatureArea({ hint, strokes, setStrokes }: SignatureAreaProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const [size, setSize] = useState<Size>({ width: AREA_WIDTH, height: 0 });
  const baselineY = size.height * BASELINE_POSITION;

  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.area}>
      <Text
        variant="label"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={[styles.hint, { top: baselineY }]}
      >
        {hint}
      </Text>
      <DrawingSurface
        accessibilityLabel={t('signing:pad.drawingArea')}
        color={colors.text}
        width={STROKE_WIDTH}
        scale={size.width / AREA_WIDTH}
        originY={baselineY}
        strokes={strokes}
        setStrokes={setStrokes}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  area: {
    flex: 1,
    margin: SPACING.lg,
    overflow: 'hidden',
    borderRadius: SIZES.cornerRadius,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.tile,
  },
  hint: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.outline,
    textAlign: 'center',
  },
}));
