import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StackHeader } from '@/components/StackHeader';
import { CategoryField } from './category-field';
import type { EditorSetup } from './editor-setup';
import { LocationField } from './location-field';
import { LotFields } from './lot-fields';
import { NameField } from './name-field';
import { NoteField } from './note-field';
import { useItemEditor } from './use-item-editor';

export function ItemEditor({ setup }: { setup: EditorSetup }): ReactNode {
  const { t } = useTranslation();
  const {
    form,
    source,
    editedItem,
    draftIndex,
    selectSource,
    startNewDraft,
    saveItem,
    deleteItem,
  } = useItemEditor(setup);
  const title = editedItem
    ? t(setup.mode === 'edit' ? 'editor.editTitle' : 'editor.addToItem', { name: editedItem.name })
    : t('editor.addTitle');

  return (
    <FormProvider {...form}>
      <ScreenLayout
        // Remounting scrolls the next draft to the top and focuses its name field.
        key={draftIndex}
        header={<StackHeader isModal title={title} />}
        footer={
          <ButtonRow>
            {setup.mode === 'edit' ? (
              <Button variant="destructive" label={t('common.delete')} onPress={deleteItem} />
            ) : (
              <Button
                variant="outlined"
                label={t('editor.saveAndAddNext')}
                flexGrow={1}
                onPress={() => saveItem('addNext')}
              />
            )}
            <Button label={t('editor.save')} flexGrow={12} onPress={() => saveItem('close')} />
          </ButtonRow>
        }
      >
        <NameField
          source={source}
          isLocked={setup.mode === 'add' && editedItem !== undefined}
          onSelectSource={selectSource}
          onClear={startNewDraft}
        />
        <CategoryField />
        <LotFields preset={source?.kind === 'preset' ? source.preset : null} />
        <LocationField />
        <NoteField />
      </ScreenLayout>
    </FormProvider>
  );
}
