import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingItemScreen } from '@/components/MissingItemScreen';
import { SheetHost } from '@/components/SheetHost';
import { useAppState } from '@/store/store-context';
import { type EditorParams, resolveEditorSetup } from './editor-setup';
import { ItemEditor } from './item-editor';

export function ItemEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<EditorParams>();
  const items = useAppState((state) => state.stored.stockpile.items);
  const [setup] = useState(() => resolveEditorSetup(params, items, t));
  if (!setup) return <MissingItemScreen />;

  return (
    <SheetHost>
      <ItemEditor setup={setup} />
    </SheetHost>
  );
}
