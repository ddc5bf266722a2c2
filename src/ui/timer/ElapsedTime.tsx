import type { ReactElement } from 'react';

import { SECOND_MS, type Timestamp } from '../../domain/time';
import { Text } from '../components/Text';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { MAX_FIXED_FONT_SCALE } from '../theme/theme';

function formatElapsedTime(elapsedMs: number): string {
  const secondCount = Math.floor(elapsedMs / SECOND_MS);
  const minutes = String(Math.floor(secondCount / 60) % 60).padStart(2, '0');
  const seconds = String(secondCount % 60).padStart(2, '0');
  return `${Math.floor(secondCount / 3600)}:${minutes}:${seconds}`;
}

/** The only component that renders on each tick of the timer. */
export function ElapsedTime({ startedAt }: { startedAt: Timestamp }): ReactElement {
  const elapsedMs = useCurrentTime(SECOND_MS) - startedAt;
  return (
    <Text role="timer" variant="title" color="readoutText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
      {elapsedMs < 0 ? '–:––:––' : formatElapsedTime(elapsedMs)}
    </Text>
  );
}
