import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { type CalendarDate, toCalendarDate } from '@/domain/calendar-date';
import { MAX_EXPIRY, MIN_EXPIRY } from '@/domain/expiry-input';
import { useServices } from '@/services/services-context';
import { spacing } from '@/shared/theme';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';

interface DatePickerButtonProps {
  initialDate: CalendarDate;
  onPickDate: (date: CalendarDate) => void;
}

export function DatePickerButton({ initialDate, onPickDate }: DatePickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const { datePicker } = useServices();
  // The date selected in the inline calendar, or null while its dialog is closed.
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);
  const dateRange = { minimumDate: parseISO(MIN_EXPIRY), maximumDate: parseISO(MAX_EXPIRY) };

  function closeDialog(): void {
    setSelectedDate(null);
  }

  function confirmDate(date: Date): void {
    onPickDate(toCalendarDate(date));
    closeDialog();
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const value = parseISO(initialDate);
    if (datePicker.kind === 'inline') setSelectedDate(value);
    else datePicker.openDialog({ ...dateRange, value, onSelectDate: confirmDate });
  }

  return (
    <>
      <IconButton
        icon={Calendar}
        accessibilityLabel={t('expiry.openCalendar')}
        onPress={openPicker}
      />
      {datePicker.kind === 'inline' && selectedDate && (
        <Dialog onClose={closeDialog}>
          <View style={styles.calendar}>
            <datePicker.Calendar
              {...dateRange}
              value={selectedDate}
              onSelectDate={setSelectedDate}
            />
          </View>
          <View style={styles.actions}>
            <ButtonRow>
              <Button variant="outlined" label={t('common.cancel')} onPress={closeDialog} />
              <Button
                label={t('common.done')}
                flexGrow={1}
                onPress={() => confirmDate(selectedDate)}
              />
            </ButtonRow>
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { alignItems: 'center', paddingTop: spacing.sm },
  actions: { padding: spacing.lg },
});
