import { useNavigation } from '@react-navigation/native';
import { Fragment, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { getWorksheetState } from '../../../database/worksheetState';
import type { Task } from '../../../domain/task';
import type { WorksheetState } from '../../../domain/worksheet/worksheetState';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/theme';
import { UnlockButton } from '../signOff/UnlockButton';
import { useUnsavedInputs } from './useUnsavedInputs';
import { WorksheetContext } from './WorksheetContext';
import { WorksheetItemView } from './WorksheetItemView';
import { WorksheetProgress } from './WorksheetProgress';

interface WorksheetFormProps {
  task: Task;
  templateId: string;
  state: WorksheetState;
  /** Opens at the first missing answer. */
  startsHighlighted: boolean;
}

export function WorksheetForm({ task, templateId, state, startsHighlighted }: WorksheetFormProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { unsavedFieldKeys, addUnsavedInput } = useUnsavedInputs();
  const [highlightsMissing, setHighlightsMissing] = useState(startsHighlighted);
  const [scrollTargetId, setScrollTargetId] = useState(() =>
    startsHighlighted ? findBlockingItemId(state, []) : null,
  );
  const taskId = task.id;
  const context = useMemo(() => ({ taskId, templateId, addUnsavedInput }), [taskId, templateId, addUnsavedInput]);

  // The query can be one keystroke behind, so signing reads the state again.
  const startSigning = useAction(({ database }) => getWorksheetState(database, taskId), {
    onSuccess(latestState) {
      Keyboard.dismiss();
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

  const actions = (
    <Row wraps>
      <WorksheetProgress state={state} />
      <Button fillsRow variant="primary" icon="draw" label={t('worksheet:sign')} onPress={startSigning.run} />
    </Row>
  );
  return (
    <Screen
      title={t('worksheet:title')}
      subtitle={task.name}
      scrollViewRef={scrollViewRef}
      actions={state.isLocked ? undefined : actions}
    >
      <WorksheetContext value={context}>
        <View style={styles.items}>
          {state.isLocked && (
            <Notice
              tone="success"
              icon="lock-outline"
              title={t('worksheet:locked.title')}
              message={t('worksheet:locked.message')}
            >
              <UnlockButton taskId={taskId} />
            </Notice>
          )}
          {state.items.map((item) => (
            <Fragment key={item.id}>
              {item.id === scrollTargetId && (
                <View testID="scrollAnchor" style={styles.anchor} onLayout={scrollToAnchor} />
              )}
              <WorksheetItemView
                item={item}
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
