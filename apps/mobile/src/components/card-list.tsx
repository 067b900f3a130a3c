import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useBottomInset } from '../hooks/use-bottom-inset'
import { spacing, useTheme } from '../theme'
import { CardSlice } from './card'
import { QueryFallback, type QueryState } from './query-content'
import { SectionHeader } from './section'
import { useRefreshControl } from './use-refresh-control'

export type ListSection<Item> = { key: string; title?: string; count?: number; items: Item[] }

export type PagedQueryState<Data> = QueryState<Data> & {
  hasNextPage?: boolean
  isFetching?: boolean
  isFetchingNextPage?: boolean
  fetchNextPage?(options: { cancelRefetch: boolean }): unknown
}

type Entry<Item> =
  | { type: 'header'; key: string; title: string; count?: number; isFirst: boolean }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean }

type Props<Item> = {
  /** Supplies the loading, error and paging state. */
  query: PagedQueryState<unknown>
  /** Rows in one card, or in one titled card a section. */
  items?: Item[]
  sections?: ListSection<Item>[]
  getKey(item: Item): string
  renderItem(item: Item): ReactElement
  empty: ReactNode
  header?: ReactNode
  footer?: ReactNode
}

function listEntries<Item>(sections: ListSection<Item>[], getKey: (item: Item) => string) {
  const entries: Entry<Item>[] = []
  for (const { key, title, count, items } of sections) {
    if (title && items.length > 0) {
      entries.push({ type: 'header', key, title, count, isFirst: entries.length === 0 })
    }
    // A row that moves while pages load can arrive in two of them.
    const distinctItems = [...new Map(items.map((item) => [getKey(item), item]))]
    distinctItems.forEach(([itemKey, item], index) => {
      const isLast = index === distinctItems.length - 1
      entries.push({ type: 'row', key: `${key}/${itemKey}`, item, isFirst: index === 0, isLast })
    })
  }
  return entries
}

export function loadNextPage(query: PagedQueryState<unknown>): void {
  if (query.hasNextPage) query.fetchNextPage?.({ cancelRefetch: false })
}

/** A virtualized, paged list of rows grouped in cards, with every state of its query. */
export function CardList<Item>(props: Props<Item>) {
  const { query, items = [], sections = [{ key: 'all', items }], getKey, renderItem } = props
  const { colors } = useTheme()

  function renderEntry({ item: entry }: { item: Entry<Item> }) {
    if (entry.type === 'header') {
      return (
        <View style={!entry.isFirst && styles.sectionGap}>
          <SectionHeader title={entry.title} count={entry.count} />
        </View>
      )
    }
    return (
      <CardSlice isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderItem(entry.item)}
      </CardSlice>
    )
  }

  return (
    <FlashList
      data={listEntries(sections, getKey)}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={2}
      // Rows that are added at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.content, paddingBottom: useBottomInset() }}
      ListHeaderComponent={props.header ? <View style={styles.header}>{props.header}</View> : null}
      ListEmptyComponent={
        <View>{query.data === undefined ? <QueryFallback query={query} /> : props.empty}</View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.muted} />}
          {!query.hasNextPage && query.data !== undefined && props.footer}
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  sectionGap: { paddingTop: spacing.sm },
})
