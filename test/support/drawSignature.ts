import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '../../src/domain/drawing/stroke';
import { enterText, pressButton } from './userActions';

const ZIGZAG_POINTS = [
  { x: 20, y: 100 },
  { x: 60, y: 40 },
  { x: 100, y: 100 },
  { x: 200, y: 60 },
];

/** Moves a finger through `points` on the drawing surface that is on the screen. */
export async function drawStroke(points: Point[] = ZIGZAG_POINTS): Promise<void> {
  await act(() => fireGestureHandler(getByGestureTestId('drawing'), points));
}

/** Fills in the open signature pad and accepts. */
export async function drawSignature(signerName = 'Sample Signer'): Promise<void> {
  await enterText('Name of the signer', signerName);
  await drawStroke();
  await pressButton('Accept');
}
