import type {ReactElement} from 'react';
import {ListHeading, type RowEdges} from '../../components/ListRow';
import {ListScreen} from './Screen';
import type {ScreenFrameProps} from './ScreenFrame';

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

interface GroupedListScreenProps<Item> extends Pick<ScreenFrameProps, 'header' | 'footer'> {
  rows: GroupedRow<Item>[];
  renderRow(item: Item, edges: RowEdges): ReactElement;
  emptyState: ReactElement;
}

export function GroupedListScreen<Item extends {id: string}>(props: GroupedListScreenProps<Item>): ReactElement {
  const {rows, renderRow, emptyState, ...frameProps} = props;
  return (
    <ListScreen
      {...frameProps}
      data={rows}
      keyExtractor={({item}) => item.id}
      renderItem={({item: {item, heading, ...edges}}) => (
        <>
          {heading !== null && <ListHeading>{heading}</ListHeading>}
          {renderRow(item, edges)}
        </>
      )}
      ListEmptyComponent={emptyState}
    />
  );
}
