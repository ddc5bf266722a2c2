import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { TaskId } from '../../../domain/task';

interface ScrollToTask {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  onTaskLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls a task's row into view, once for each `taskId`, so that its Start button needs one tap. */
export function useScrollToTask(taskId: TaskId | undefined): ScrollToTask {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const viewportHeightRef = useRef(0);
  const pendingLayoutRef = useRef<LayoutRectangle>(null);
  const lastTaskIdRef = useRef<TaskId>(undefined);

  // The two layout events arrive in either order.
  function scrollWhenMeasured(): void {
    const viewportHeight = viewportHeightRef.current;
    if (!pendingLayoutRef.current || viewportHeight === 0) return;
    scrollViewRef.current?.scrollTo({ y: getScrollOffset(pendingLayoutRef.current, viewportHeight), animated: false });
    pendingLayoutRef.current = null;
  }

  return {
    scrollViewRef,
    onViewportLayout({ nativeEvent: { layout } }) {
      viewportHeightRef.current = layout.height;
      scrollWhenMeasured();
    },
    onTaskLayout({ nativeEvent: { layout } }) {
      if (lastTaskIdRef.current === taskId || layout.height === 0) return;
      lastTaskIdRef.current = taskId;
      pendingLayoutRef.current = layout;
      scrollWhenMeasured();
    },
  };
}

/** Stays at the top if the row is visible there. Otherwise it centres the row, or shows the end of a tall one. */
function getScrollOffset({ y, height }: LayoutRectangle, viewportHeight: number): number {
  const overflow = y + height - viewportHeight;
  return overflow > 0 ? overflow + Math.max(0, (viewportHeight - height) / 2) : 0;
}
