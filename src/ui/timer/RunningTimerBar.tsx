import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { createStyleHook, MAX_FIXED_FONT_SCALE, SIZES, SPACING } from '../theme/theme';
import { ElapsedTime } from './ElapsedTime';
import { useTimerControl } from './useTimerControl';

/** Wide enough for any time under ten hours, so that the task's name does not move with the digits. */
const MIN_READOUT_WIDTH = 104;

/** Shows the running timer in the header. It opens the timer's task, and stops the timer in one tap. */
export function RunningTimerBar(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { runningTimer, switchTimer, realEndDialog } = useTimerControl();
  if (!runningTimer) return null;

  const { id, taskId, taskName, startedAt } = runningTimer;
  return (
    <Row style={styles.bar}>
      <Pressable
        role="button"
        accessibilityHint={t('time:openRunningTask')}
        onPress={() => navigation.navigate('Task', { taskId }, { pop: true })}
        style={({ pressed }) => [styles.timer, pressed && styles.pressed]}
      >
        <View style={styles.readout}>{isFocused && <ElapsedTime key={id} startedAt={startedAt} />}</View>
        <Text variant="label" color="headerText" numberOfLines={2} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {t('time:runningOn', { taskName })}
        </Text>
      </Pressable>
      <IconButton variant="outlined" icon="stop" label={t('time:stopTimer')} onPress={() => switchTimer(null)} />
      {realEndDialog}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.headerAccent,
  },
  timer: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: SIZES.target },
  pressed: { backgroundColor: colors.headerAccent },
  readout: {
    justifyContent: 'center',
    minWidth: MIN_READOUT_WIDTH,
    minHeight: SIZES.target - SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: SIZES.cornerRadius,
    backgroundColor: colors.readout,
  },
}));
