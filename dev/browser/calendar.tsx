import { IconButton } from '@/components/IconButton';
import { Typography } from '@/components/Typography';
import { toCalendarDate } from '@/domain/calendar-date';
import type { DatePickerProps } from '@/services/date-picker';
import { useLocalization } from '@/shared/i18n/localization-context';
import { radius, spacing, useColors } from '@/shared/theme';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

const CELL_SIZE = 44;

/** Stands in for the inline calendar of iOS. */
export function BrowserCalendar({ value, onSelectDate }: DatePickerProps): ReactNode {
  const { formatters, language } = useLocalization();
  const colors = useColors();
  const firstDay = startOfWeek(startOfMonth(value));
  const days = Array.from({ length: 7 * getWeeksInMonth(value) }, (_, index) =>
    addDays(firstDay, index),
  );

  return (
    <View style={styles.grid}>
      <View style={styles.header}>
        <Typography variant="bodyBold" isDense style={styles.month}>
          {formatters.formatMonth(toCalendarDate(value))}
        </Typography>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Previous month"
          onPress={() => onSelectDate(addMonths(value, -1))}
        />
        <IconButton
          icon={ChevronRight}
          accessibilityLabel="Next month"
          onPress={() => onSelectDate(addMonths(value, 1))}
        />
      </View>
      {days.slice(0, 7).map((day) => (
        <View key={day.getDay()} style={styles.cell}>
          <Typography variant="label" tone="textSecondary" isDense>
            {day.toLocaleDateString(language, { weekday: 'narrow' })}
          </Typography>
        </View>
      ))}
      {days.map((day) => (
        <Pressable
          key={day.getTime()}
          role="button"
          aria-label={toCalendarDate(day)}
          disabled={day.getMonth() !== value.getMonth()}
          onPress={() => onSelectDate(day)}
          style={[styles.cell, isSameDay(day, value) && { backgroundColor: colors.primary }]}
        >
          <Typography tone={isSameDay(day, value) ? 'onPrimary' : 'text'} isDense>
            {day.getMonth() === value.getMonth() && day.getDate()}
          </Typography>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { width: 7 * CELL_SIZE, flexDirection: 'row', flexWrap: 'wrap' },
  header: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, marginLeft: spacing.md },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
