import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';

import {useScrollProps} from './Screen';

/** By default FlashList keeps its scroll anchor, which would hide a row that is added at the top. */
const SCROLL_ANCHORING = {disabled: true};

interface VirtualListProps<ListItem> {
  /** `key` is unique. Rows of one `kind` have the same layout, and recycle each other's views. */
  rows: readonly ListItem[];
  renderRow: (row: ListItem, index: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  onRefresh?: () => unknown;
  onEndReached?: () => unknown;
}

/** A list of any length, with the padding of `ScrollContent`. Rows must hold no state of their own. */
export function VirtualList<ListItem extends {key: string; kind?: string}>(
  props: VirtualListProps<ListItem>,
): ReactElement {
  return (
    <FlashList
      {...useScrollProps(props.onRefresh)}
      data={props.rows}
      keyExtractor={row => row.key}
      getItemType={row => row.kind ?? 'row'}
      renderItem={({item, index}) => props.renderRow(item, index)}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      onEndReached={props.onEndReached}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
