import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { findRunningTimer } from '../../database/timeEntries';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { RunningTimer } from '../../domain/timeEntry';
import { Readout } from '../components/Readout';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useFormatter } from '../hooks/useFormatter';

const UPDATE_INTERVAL_MS = 5 * SECOND_MS;

interface HoursReadoutProps {
  label: string;
  loggedHours: number;
  /** Whether the running timer counts towards this total. */
  includesTimer: (timer: RunningTimer) => boolean;
  style: StyleProp<ViewStyle>;
}

/** Shows `loggedHours` plus the whole minutes of the running timer. */
export function HoursReadout({ label, loggedHours, includesTimer, style }: HoursReadoutProps): ReactElement {
  const { t } = useTranslation();
  const { formatHours } = useFormatter();
  const now = useCurrentTime(UPDATE_INTERVAL_MS);
  const { data: timer } = useDatabaseQuery(['findRunningTimer'], findRunningTimer);
  const elapsedMs = timer && includesTimer(timer) ? Math.max(0, now - timer.startedAt) : 0;
  const hours = loggedHours + Math.floor(elapsedMs / MINUTE_MS) / 60;

  return <Readout label={label} value={formatHours(hours)} unit={t('common:hourUnit')} style={style} />;
}
