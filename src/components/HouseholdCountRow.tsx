import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HOUSEHOLD_COUNT_RANGE } from '@/domain/household';
import { parseIntegerInput } from '@/domain/number-input';
import { ListRow } from './ListRow';
import { NumberStepper } from './NumberStepper';

const STEPPER_WIDTH = 140;

interface HouseholdCountRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  count: number;
  onChange: (count: number) => void;
}

/** A stepper row that applies each valid value at once. */
export function HouseholdCountRow({
  count,
  onChange,
  ...rowProps
}: HouseholdCountRowProps): ReactNode {
  const { t } = useTranslation();
  const [invalidText, setInvalidText] = useState<string | null>(null);
  const [countAtFocus, setCountAtFocus] = useState(count);

  function handleChange(text: string): void {
    const parsedCount = parseIntegerInput(text, HOUSEHOLD_COUNT_RANGE);
    setInvalidText(parsedCount === null ? text : null);
    // Typing "25" passes through the valid "2", which must not remain stored.
    onChange(parsedCount ?? countAtFocus);
  }

  return (
    <ListRow {...rowProps} hasControls>
      <View style={styles.stepper}>
        <NumberStepper
          label={rowProps.title}
          isLabelHidden
          value={invalidText ?? String(count)}
          range={HOUSEHOLD_COUNT_RANGE}
          error={
            invalidText === null ? undefined : t('household.countError', HOUSEHOLD_COUNT_RANGE)
          }
          onChange={handleChange}
          onFocus={() => setCountAtFocus(count)}
          onBlur={() => setInvalidText(null)}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stepper: { width: STEPPER_WIDTH },
});
