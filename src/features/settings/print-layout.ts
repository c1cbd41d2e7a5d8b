import { groupByKey } from '@/domain/collections';
import type { Item } from '@/domain/item';

const CHARACTERS_PER_LINE = 28;

// The number of lines that fit on a page with one, two and three columns.
const PAGE_CAPACITIES = [28, 72, 210] as const;

interface PrintLayout {
  columnsPerPage: number;
  columns: Item[][];
}

/** Splits `items` into columns of similar height. WebKit ignores CSS `columns` when it prints. */
export function buildPrintLayout(items: readonly Item[]): PrintLayout {
  const totalLineCount = items.reduce((total, item) => total + estimateLineCount(item), 0);
  const exceededCapacities = PAGE_CAPACITIES.filter((capacity) => totalLineCount > capacity);
  const columnsPerPage = Math.min(PAGE_CAPACITIES.length, exceededCapacities.length + 1);
  const columnCount = columnsPerPage * Math.ceil(totalLineCount / PAGE_CAPACITIES[2]);

  let lineIndex = 0;
  const itemsByColumn = groupByKey(items, (item) => {
    const columnIndex = Math.floor((lineIndex * columnCount) / totalLineCount);
    lineIndex += estimateLineCount(item);
    return columnIndex;
  });
  return { columnsPerPage, columns: [...itemsByColumn.values()] };
}

function estimateLineCount({ name, note, lots }: Item): number {
  return Math.max(lots.length, Math.ceil((name.length + note.length) / CHARACTERS_PER_LINE));
}
