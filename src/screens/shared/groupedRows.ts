import type {RowEdges} from '../../components/ListRow';

export interface GroupedRow<Item> extends RowEdges {
  item: Item;
  /** Set on the first row of a group. */
  heading: string | null;
}

/** Flattens groups into the rows of one virtualized list. Items that share a heading must be adjacent. */
export function buildGroupedRows<Item>(items: readonly Item[], getHeading: (item: Item) => string): GroupedRow<Item>[] {
  const headings = items.map(getHeading);
  return items.map((item, index) => {
    const isFirst = headings[index] !== headings[index - 1];
    return {item, heading: isFirst ? getHeading(item) : null, isFirst, isLast: headings[index] !== headings[index + 1]};
  });
}
