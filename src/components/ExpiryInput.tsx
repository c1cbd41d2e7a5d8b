import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { addCalendarMonths, MONTHS_PER_YEAR } from '@/domain/calendar-date';
import { parseExpiryInput } from '@/domain/expiry-input';
import type { ExpiryDraft } from '@/domain/input-schemas';
import { type Expiry, isExpired } from '@/domain/lots';
import { useServices } from '@/services/services-context';
import { useAnnouncement } from '@/services/use-announcement';
import { joinFacts } from '@/shared/i18n/formatters';
import { useFormatters } from '@/shared/i18n/localization-context';
import { useIsStacked } from '@/shared/text-scale';
import { spacing } from '@/shared/theme';
import { useAppState } from '@/store/store-context';
import { ButtonRow } from './ButtonRow';
import { Chip } from './Chip';
import { DatePickerButton } from './DatePickerButton';
import { type InputProps, TextField } from './TextField';
import { Typography } from './Typography';

const QUICK_YEAR_COUNTS = [1, 3, 5];

interface ExpiryInputProps extends Pick<InputProps, 'ref' | 'autoFocus'> {
  label: string;
  value: ExpiryDraft;
  onChange: (value: ExpiryDraft) => void;
  /** Shows the reason for an invalid value at once, instead of after typing ends. */
  isRejected: boolean;
  /** Adds a button that sets the date this many months from today. */
  shelfLifeMonths?: number | null;
}

export function ExpiryInput({
  label,
  value,
  onChange,
  isRejected,
  shelfLifeMonths,
  ...inputProps
}: ExpiryInputProps): ReactNode {
  const { t } = useTranslation();
  const { dateOrder, formatDate, formatExpiry, formatLongDate } = useFormatters();
  const { screenReader } = useServices();
  const today = useAppState((state) => state.today);
  const chipWidth = useIsStacked() ? '40%' : 'auto';
  const [isTyping, setIsTyping] = useState(false);

  const result = value === null ? null : parseExpiryInput(value, dateOrder);
  const date = result?.ok ? result.expiry : null;
  const errorCode = result?.ok === false ? result.errorCode : null;
  const isErrorShown = isRejected || (!isTyping && value !== '');
  const restingText = date ? formatDate(date) : (value ?? t('expiry.none'));
  const isPast = isExpired(date, today);
  const hint = joinFacts(
    isTyping && date !== null && formatLongDate(date),
    isPast && t('expiry.alreadyExpired'),
  );
  useAnnouncement(hint);

  // Typing starts with the first change. On iOS, a new value at focus would clear the selection.
  function changeText(text: string): void {
    setIsTyping(true);
    onChange(text);
  }

  function selectExpiry(expiry: Expiry): void {
    Keyboard.dismiss();
    setIsTyping(false);
    onChange(expiry);
    screenReader.announceMessage(formatExpiry(expiry));
  }

  return (
    <View style={styles.container}>
      <TextField
        {...inputProps}
        label={label}
        value={isTyping ? (value ?? '') : restingText}
        placeholder={t('expiry.placeholder', { year: Number(today.slice(0, 4)) + 2 })}
        error={errorCode && isErrorShown ? t(`expiry.errors.${errorCode}`) : undefined}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={changeText}
        onBlur={() => setIsTyping(false)}
        trailing={<DatePickerButton initialDate={date ?? today} onPickDate={selectExpiry} />}
      />
      {hint !== '' && (
        <Typography variant="smallBold" tone={isPast ? 'statusExpiring' : 'primary'}>
          {hint}
        </Typography>
      )}
      {shelfLifeMonths && (
        <Chip
          icon={Hourglass}
          label={
            shelfLifeMonths % MONTHS_PER_YEAR === 0
              ? t('expiry.typicalYears', { count: shelfLifeMonths / MONTHS_PER_YEAR })
              : t('expiry.typicalMonths', { count: shelfLifeMonths })
          }
          isSelected={date === addCalendarMonths(today, shelfLifeMonths)}
          onPress={() => selectExpiry(addCalendarMonths(today, shelfLifeMonths))}
        />
      )}
      <ButtonRow>
        {QUICK_YEAR_COUNTS.map((yearCount) => (
          <Chip
            key={yearCount}
            label={t('expiry.addYears', { count: yearCount })}
            flexBasis={chipWidth}
            onPress={() =>
              selectExpiry(addCalendarMonths(date ?? today, yearCount * MONTHS_PER_YEAR))
            }
          />
        ))}
        <Chip
          label={t('expiry.none')}
          flexBasis={chipWidth}
          isSelected={value === null}
          onPress={() => selectExpiry(null)}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
