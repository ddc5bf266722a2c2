import type { Formatter } from './createFormatter';
import { getLocalDate } from './localDate';
import type { LocalDate, TimeRange, Timestamp } from './time';

const DAY_FORMAT: Intl.DateTimeFormatOptions = { weekday: 'short', day: 'numeric', month: 'short' };

/** Returns `08:30 – 10:00` for a `range` within `shownDate`. Any other range also names its days. */
export function formatSchedule({ start, end }: TimeRange, formatter: Formatter, shownDate?: LocalDate): string {
  const formatWithDay = (time: Timestamp): string =>
    `${formatter.formatDate(time, DAY_FORMAT)}, ${formatter.formatTime(time)}`;
  if (getLocalDate(start) !== getLocalDate(end)) return `${formatWithDay(start)} – ${formatWithDay(end)}`;
  const startText = getLocalDate(start) === shownDate ? formatter.formatTime(start) : formatWithDay(start);
  return start === end ? startText : `${startText} – ${formatter.formatTime(end)}`;
}
