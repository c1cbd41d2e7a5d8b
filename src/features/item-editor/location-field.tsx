import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/ButtonRow';
import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { TextField } from '@/components/TextField';
import { listLocations } from '@/domain/locations';
import { normalizeForComparison } from '@/domain/text';
import { useAppState } from '@/store/store-context';
import { useItemField } from './use-item-field';

export function LocationField(): ReactNode {
  const { t } = useTranslation();
  const { ref, value, error, onChange } = useItemField('location');
  const items = useAppState((state) => state.stored.stockpile.items);
  const locations = useMemo(() => listLocations(items), [items]);
  const [isAddingLocation, setIsAddingLocation] = useState(false);

  function isSelected(location: string): boolean {
    return normalizeForComparison(location) === normalizeForComparison(value);
  }

  function toggleLocation(location: string): void {
    setIsAddingLocation(false);
    onChange(isSelected(location) ? '' : location);
  }

  function startNewLocation(): void {
    setIsAddingLocation(true);
    onChange('');
  }

  return (
    <>
      <FormField label={t('editor.location')}>
        <ButtonRow>
          {locations.map((location) => (
            <Chip
              key={location}
              role="radio"
              label={location}
              isSelected={isSelected(location)}
              onPress={() => toggleLocation(location)}
            />
          ))}
          {!isAddingLocation && (
            <Chip
              icon={Plus}
              label={t('editor.newLocation')}
              accessibilityLabel={t('editor.newLocationLabel')}
              onPress={startNewLocation}
            />
          )}
        </ButtonRow>
      </FormField>
      {isAddingLocation && (
        <TextField
          ref={ref}
          label={t('editor.newLocationLabel')}
          isLabelHidden
          placeholder={t('editor.locationPlaceholder')}
          value={value}
          error={error}
          autoFocus
          onChangeText={onChange}
        />
      )}
    </>
  );
}
