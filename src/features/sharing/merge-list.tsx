import Check from 'lucide-react-native/icons/check';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, type CardSection } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import type { MergeRow } from '@/domain/merge-plan';
import { compareByNameAndId } from '@/domain/stock-list';
import { MergeListRow } from './merge-list-row';

const UNCHANGED_TOGGLE = 'unchanged-toggle';

interface MergeListProps extends PropsWithChildren {
  rows: readonly MergeRow[];
  excludedIds: ReadonlySet<string>;
  onChangeExcludedIds: (excludedIds: ReadonlySet<string>) => void;
}

/** The rows of the import preview, below `children`. */
export function MergeList({
  rows,
  excludedIds,
  onChangeExcludedIds,
  children,
}: MergeListProps): ReactNode {
  const { t } = useTranslation();
  const [isUnchangedExpanded, setIsUnchangedExpanded] = useState(false);
  const sortedRows = [...rows].sort((left, right) =>
    compareByNameAndId(left.incoming, right.incoming),
  );
  const unchangedRows = sortedRows.filter((row) => row.kind === 'unchanged');

  const sections: CardSection<MergeRow | typeof UNCHANGED_TOGGLE>[] = [
    { outerTitle: t('import.newSection'), rows: sortedRows.filter((row) => row.kind === 'new') },
    {
      outerTitle: t('import.changedSection'),
      rows: sortedRows.filter((row) => row.kind === 'changed'),
    },
  ];
  if (unchangedRows.length > 0) {
    sections.push({ rows: [UNCHANGED_TOGGLE, ...(isUnchangedExpanded ? unchangedRows : [])] });
  }

  function toggleRow(incomingId: string): void {
    const nextIds = new Set(excludedIds);
    if (!nextIds.delete(incomingId)) nextIds.add(incomingId);
    onChangeExcludedIds(nextIds);
  }

  return (
    <CardList
      sections={sections}
      header={children}
      getRowKey={(row) => (row === UNCHANGED_TOGGLE ? row : row.incoming.id)}
      renderRow={(row) =>
        row === UNCHANGED_TOGGLE ? (
          <ListRow
            icon={Check}
            title={t('import.unchanged', { count: unchangedRows.length })}
            isExpanded={isUnchangedExpanded}
            onPress={() => setIsUnchangedExpanded(!isUnchangedExpanded)}
          />
        ) : (
          <MergeListRow
            row={row}
            isSelected={!excludedIds.has(row.incoming.id)}
            onToggle={toggleRow}
          />
        )
      }
    />
  );
}
