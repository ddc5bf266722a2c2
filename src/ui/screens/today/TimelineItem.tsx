import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { TaskSummary } from '../../../domain/taskSummary';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyleHook, SIZES, SPACING } from '../../theme/theme';

const MARKER_SIZE = 28;

interface TimelineItemProps {
  task: TaskSummary;
  itemNumber: number;
  isCurrent: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Puts a card on the timeline, beside a numbered marker and the line to the next one. */
export function TimelineItem({ task, itemNumber, isCurrent, isLast, children }: TimelineItemProps): ReactElement {
  const styles = useStyles();
  const isDone = task.status === 'done';
  const markerColor = isCurrent || isDone ? 'tile' : 'text';
  return (
    <View style={styles.item}>
      <View aria-hidden style={styles.timeline}>
        <View style={[styles.marker, isCurrent && styles.current, isDone && styles.done]}>
          {task.status === 'open' ? (
            <Text variant="fieldLabel" color={markerColor} maxFontSizeMultiplier={1}>
              {itemNumber}
            </Text>
          ) : (
            <Icon name={isDone ? 'check-bold' : 'close'} color={markerColor} size={18} />
          )}
        </View>
        {!isLast && <View style={[styles.line, isDone && styles.done]} />}
      </View>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  item: { flexDirection: 'row', gap: SPACING.sm },
  timeline: { alignItems: 'center', paddingTop: SPACING.sm },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: SIZES.cornerRadius,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  current: { borderColor: colors.text, backgroundColor: colors.text },
  done: { borderColor: colors.success, backgroundColor: colors.success },
  // The negative margin spans the gap between two items and the padding above the next marker.
  line: { flex: 1, width: 2, marginBottom: -SPACING.md - SPACING.sm, backgroundColor: colors.outline },
  card: { flex: 1 },
}));
