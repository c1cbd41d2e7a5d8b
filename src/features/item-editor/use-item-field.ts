import { type FieldPath, useController, type UseControllerReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { en } from '@/shared/i18n/en';
import type { ItemDraft } from './item-form';

type FieldErrorCode = keyof typeof en.editor.errors;

/** Binds a field of the item form, and translates the schema's error code. */
export function useItemField<Name extends FieldPath<ItemDraft>>(
  name: Name,
): UseControllerReturn<ItemDraft, Name>['field'] & { error: string | undefined } {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ItemDraft, Name>({ name });
  const errorCode = fieldState.error?.message as FieldErrorCode | undefined;
  return { ...field, error: errorCode && t(`editor.errors.${errorCode}`) };
}
