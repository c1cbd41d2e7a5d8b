import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/TextField';
import { useItemField } from './use-item-field';

export function NoteField(): ReactNode {
  const { t } = useTranslation();
  const { ref, value, error, onChange } = useItemField('note');
  return (
    <TextField
      ref={ref}
      label={t('editor.note')}
      value={value}
      error={error}
      multiline
      onChangeText={onChange}
    />
  );
}
