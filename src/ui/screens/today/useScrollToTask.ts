import { useRef, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { TaskId } from '../../../domain/task';

/** The part of the window that the header and the action bar always leave to the content. */
const MIN_VIEWPORT_FRACTION = 0.65;

interface ScrollToTask {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The `onLayout` handler of the task's row. */
  scrollToTask: (event: LayoutChangeEvent) => void;
}

/** Scrolls the end of a task's row into view, once for each `taskId`, so that its Start button needs one tap. */
export function useScrollToTask(taskId: TaskId | undefined): ScrollToTask {
  const viewportHeight = useWindowDimensions().height * MIN_VIEWPORT_FRACTION;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const lastTaskIdRef = useRef<TaskId>(undefined);

  function scrollToTask({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (lastTaskIdRef.current === taskId || layout.height === 0) return;
    lastTaskIdRef.current = taskId;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, layout.y + layout.height - viewportHeight), animated: false });
  }

  return { scrollViewRef, scrollToTask };
}
