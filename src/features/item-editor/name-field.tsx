import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_STYLES } from '@/components/CategoryTile';
import { Chip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipScroller';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { joinFacts } from '@/shared/i18n/formatters';
import { useAppState } from '@/store/store-context';
import type { DraftSource } from './editor-setup';
import { findSuggestions, indexSuggestions } from './suggestions';
import { useItemField } from './use-item-field';

interface NameFieldProps {
  source: DraftSource | null;
  /** Set while stock is added to an existing item, which a new name would rename. */
  isLocked: boolean;
  onSelectSource: (source: DraftSource) => void;
  onClear: () => void;
}

export function NameField({
  source,
  isLocked,
  onSelectSource,
  onClear,
}: NameFieldProps): ReactNode {
  const { t } = useTranslation();
  const { ref, value, error, onChange } = useItemField('name');
  const hasSuggestions = source === null || (source.kind === 'preset' && source.name !== value);
  return (
    <>
      <TextField
        ref={ref}
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        value={value}
        error={error}
        autoFocus={source === null}
        readOnly={isLocked}
        onChangeText={onChange}
        trailing={
          isLocked && (
            <IconButton icon={X} accessibilityLabel={t('editor.clearItem')} onPress={onClear} />
          )
        }
      />
      {hasSuggestions && <SuggestionChips query={value} onSelect={onSelectSource} />}
    </>
  );
}

interface SuggestionChipsProps {
  query: string;
  onSelect: (source: DraftSource) => void;
}

function SuggestionChips({ query, onSelect }: SuggestionChipsProps): ReactNode {
  const { t } = useTranslation();
  const items = useAppState((state) => state.stored.stockpile.items);
  const suggestionIndex = useMemo(() => indexSuggestions(items, t), [items, t]);
  const suggestions = findSuggestions(suggestionIndex, query);
  if (suggestions.length === 0) return null;

  return (
    <ChipScroller>
      {suggestions.map((source) =>
        source.kind === 'item' ? (
          <Chip
            key={source.item.id}
            icon={Plus}
            label={joinFacts(source.name, source.item.location)}
            accessibilityLabel={joinFacts(
              t('editor.addToItem', { name: source.name }),
              source.item.location,
            )}
            onPress={() => onSelect(source)}
          />
        ) : (
          <Chip
            key={source.name}
            icon={CATEGORY_STYLES[source.preset.category].icon}
            label={source.name}
            onPress={() => onSelect(source)}
          />
        ),
      )}
    </ChipScroller>
  );
}
