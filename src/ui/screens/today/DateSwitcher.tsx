import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { countTasksByDate } from '../../../database/dayPlans';
import { addLocalDays } from '../../../domain/localDate';
import type { LocalDate } from '../../../domain/time';
import { Text } from '../../components/Text';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { createStyleHook, MAX_FIXED_FONT_SCALE, SIZES, SPACING } from '../../theme/theme';

/** Yesterday to seven days ahead. */
const DAY_OFFSETS = range(-1, 8);
const MAX_MARK_COUNT = 6;

interface DateSwitcherProps {
  today: LocalDate;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** One button for each day, with a mark for each of its tasks. */
export function DateSwitcher({ today, selectedDate, onSelect }: DateSwitcherProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const dates = DAY_OFFSETS.map((offset) => addLocalDays(today, offset));
  const { data: taskCounts } = useDatabaseQuery(['countTasksByDate', dates], (database) =>
    countTasksByDate(database, dates),
  );

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="tablist" style={styles.days}>
        {dates.map((date) => {
          const isSelected = date === selectedDate;
          const taskCount = taskCounts?.[date] ?? 0;
          const weekday = formatDate(date, { weekday: 'short' });
          const dayOfMonth = formatDate(date, { day: 'numeric' });
          return (
            <Pressable
              key={date}
              role="tab"
              aria-selected={isSelected}
              aria-label={t('today:dayLabel', { date: `${weekday} ${dayOfMonth}`, count: taskCount })}
              onPress={() => onSelect(date)}
              style={({ pressed }) => [
                styles.day,
                date === today && styles.today,
                pressed && styles.pressed,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="label"
                color={isSelected ? 'tile' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              >
                {weekday}
              </Text>
              <Text variant="heading" color={isSelected ? 'tile' : 'text'} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                {dayOfMonth}
              </Text>
              <View style={styles.marks}>
                {range(Math.min(taskCount, MAX_MARK_COUNT)).map((index) => (
                  <View key={index} style={[styles.mark, isSelected && styles.selectedMark]} />
                ))}
              </View>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  days: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  day: {
    alignItems: 'center',
    minWidth: SIZES.target + SPACING.xs,
    padding: SPACING.xs,
    borderRadius: SIZES.cornerRadius,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.tile,
  },
  today: { borderColor: colors.text },
  pressed: { backgroundColor: colors.pressed },
  selected: { backgroundColor: colors.text },
  marks: { flexDirection: 'row', gap: 2, height: SPACING.xs },
  mark: { width: SPACING.xs, backgroundColor: colors.outline },
  selectedMark: { backgroundColor: colors.tile },
}));
