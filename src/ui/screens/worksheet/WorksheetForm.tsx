import { useNavigation } from '@react-navigation/native';
import { Fragment, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { getWorksheetState } from '../../../database/worksheetState';
import type { Task } from '../../../domain/task';
import type { WorksheetState } from '../../../domain/worksheet/worksheetState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/theme';
import { UnlockButton } from '../signOff/UnlockButton';
import { useUnsavedInputs } from './useUnsavedInputs';
import { WorksheetActions } from './WorksheetActions';
import { WorksheetContext } from './WorksheetContext';
import { WorksheetItemView } from './WorksheetItemView';

export interface WorksheetData {
  task: Task;
  state: WorksheetState;
  /** The task is done on the server, or its completion is pending. Its answers are then read-only. */
  isTaskDone: boolean;
}

interface WorksheetFormProps extends WorksheetData {
  templateId: string;
  /** Opens at the first missing answer. */
  startsHighlighted: boolean;
}

export function WorksheetForm({
  task,
  templateId,
  state,
  isTaskDone,
  startsHighlighted,
}: WorksheetFormProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { unsavedFieldKeys, addUnsavedInput } = useUnsavedInputs();
  const [highlightsMissing, setHighlightsMissing] = useState(startsHighlighted);
  const [scrollTargetId, setScrollTargetId] = useState(() =>
    startsHighlighted ? findBlockingItemId(state, []) : null,
  );
  const taskId = task.id;
  const context = useMemo(() => ({ taskId, templateId, addUnsavedInput }), [taskId, templateId, addUnsavedInput]);

  // The query can be one keystroke behind, so signing reads the state again.
  const startSigning = useAction(({ clock, database }) => getWorksheetState(database, taskId, clock.getTime()), {
    onSuccess(latestState) {
      const blockingItemId = findBlockingItemId(latestState, unsavedFieldKeys);
      if (blockingItemId === null) return navigation.navigate('SignOff', { taskId });
      haptics.playFeedback('warning');
      setHighlightsMissing(true);
      setScrollTargetId(blockingItemId);
    },
  });

  function scrollToAnchor(event: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: event.nativeEvent.layout.y });
    setScrollTargetId(null);
  }

  return (
    <Screen
      title={t('worksheet:title')}
      subtitle={task.name}
      scrollViewRef={scrollViewRef}
      // Answers save themselves, so the space above the keyboard goes to the fields.
      actions={!isKeyboardVisible && !state.isLocked && <WorksheetActions state={state} onSign={startSigning.run} />}
    >
      {state.isLocked && (
        <Notice tone="success" icon="lock-outline" message={t('worksheet:locked')}>
          {task.status !== 'done' && <UnlockButton taskId={taskId} />}
        </Notice>
      )}
      {isTaskDone && !state.isLocked && <Notice icon="lock-outline" message={t('worksheet:taskDone')} />}
      <WorksheetContext value={context}>
        <View style={styles.items}>
          {state.items.map((item) => (
            <Fragment key={item.id}>
              {item.id === scrollTargetId && <View style={styles.anchor} onLayout={scrollToAnchor} />}
              <WorksheetItemView
                item={item}
                isReadonly={state.isLocked || isTaskDone}
                highlightsMissing={highlightsMissing}
                isClosingSignature={item.kind === 'answer' && item.field.key === state.closingSignatureField?.key}
                signature={state.signature}
              />
            </Fragment>
          ))}
        </View>
      </WorksheetContext>
      <UnsavedChangesGuard hasUnsavedChanges={unsavedFieldKeys.length > 0} />
    </Screen>
  );
}

function findBlockingItemId({ items, missingFields }: WorksheetState, unsavedFieldKeys: string[]): string | null {
  const keys = [...missingFields.map((field) => field.key), ...unsavedFieldKeys];
  return items.find((item) => item.kind === 'answer' && !item.isReadonly && keys.includes(item.field.key))?.id ?? null;
}

const styles = StyleSheet.create({
  items: { gap: SPACING.lg },
  // The margin cancels the anchor's gap.
  anchor: { marginBottom: -SPACING.lg },
});
