import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { Item, ItemFields } from '@/domain/item';
import { useDeleteConfirmation } from '@/services/use-delete-confirmation';
import { useFormatters } from '@/shared/i18n/localization-context';
import { useCloseScreen } from '@/shared/use-close-screen';
import { useGuardedAction } from '@/shared/use-guarded-action';
import { useActions, useItem } from '@/store/store-context';
import { applySource, type DraftSource, type EditorSetup } from './editor-setup';
import { createItemFormSchema, EMPTY_ITEM_DRAFT, type ItemDraft } from './item-form';
import { useDiscardGuard } from './use-discard-guard';

type NextStep = 'close' | 'addNext';

interface ItemEditorController {
  form: UseFormReturn<ItemDraft, unknown, ItemFields>;
  source: DraftSource | null;
  /** The stored item that saving updates. Without one, saving adds an item. */
  editedItem: Item | undefined;
  /** Increases with each new draft. */
  draftIndex: number;
  selectSource: (source: DraftSource) => void;
  startNewDraft: () => void;
  saveItem: (nextStep: NextStep) => Promise<void>;
  deleteItem: () => Promise<void>;
}

export function useItemEditor(setup: EditorSetup): ItemEditorController {
  const { dateOrder } = useFormatters();
  const actions = useActions();
  const router = useRouter();
  const closeScreen = useCloseScreen();
  const confirmDelete = useDeleteConfirmation();
  const [source, setSource] = useState(setup.source);
  const [draftIndex, setDraftIndex] = useState(0);
  const editedItem = useItem(source?.kind === 'item' ? source.item.id : undefined);
  const form = useForm({
    defaultValues: setup.draft,
    resolver: zodResolver(createItemFormSchema(dateOrder)),
  });
  const { isDirty } = useFormState({ control: form.control });
  const disableDiscardGuard = useDiscardGuard(isDirty);

  // An Undo of an earlier change would make the draft of a stored item stale.
  useEffect(() => {
    if (source?.kind === 'item') actions.clearNotice();
  }, [actions, source]);

  function startNewDraft(location = ''): void {
    setSource(null);
    setDraftIndex(draftIndex + 1);
    form.reset({ ...EMPTY_ITEM_DRAFT, location });
  }

  function selectSource(selectedSource: DraftSource): void {
    Keyboard.dismiss();
    setSource(selectedSource);
    form.reset(applySource(form.getValues(), selectedSource, source), { keepDefaultValues: true });
  }

  function storeFields(fields: ItemFields): boolean {
    const result = editedItem ? actions.editItem(editedItem, fields) : actions.addItem(fields);
    if (result === 'itemLimitReached') {
      router.navigate({ pathname: '/paywall', params: { reason: 'addItem' } });
    }
    if (result === 'applied') void actions.requestPermissionOnce();
    return result === 'applied';
  }

  const saveItem = useGuardedAction(async (nextStep: NextStep) => {
    // A blank draft that follows "Save and add next" has nothing to save, which is not an error.
    const isBlankFollowUp = draftIndex > 0 && !isDirty;
    if (!isBlankFollowUp && !(await form.handleSubmit(storeFields)())) return false;
    if (nextStep === 'close') {
      disableDiscardGuard();
      closeScreen();
      return true;
    }
    startNewDraft(form.getValues('location'));
    return false;
  });

  const deleteItem = useGuardedAction(async () => {
    if (!editedItem || !(await confirmDelete(editedItem))) return false;
    disableDiscardGuard();
    router.dismissAll();
    actions.deleteItem(editedItem);
    return true;
  });

  return {
    form,
    source,
    editedItem,
    draftIndex,
    selectSource,
    startNewDraft,
    saveItem,
    deleteItem,
  };
}
