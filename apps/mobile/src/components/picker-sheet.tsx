import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useMutation } from '@tanstack/react-query'
import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useContentId } from '../hooks/use-content-id'
import { useDebouncedValue } from '../hooks/use-debounced-value'
import { getErrorMessage } from '../lib/api'
import { spacing } from '../theme'
import { Button } from './button'
import { loadNextPage, type PagedQueryState } from './card-list'
import { NoMatches } from './empty-state'
import { Icon } from './icon'
import { IconTile } from './icon-tile'
import { Notice } from './notice'
import { QueryFallback } from './query-content'
import { Row } from './row'
import { SearchInput } from './search-input'
import { Sheet } from './sheet'
import { Text } from './text'

export type PickerOption = {
  id: string
  title: string
  caption?: string
  leading?: ReactNode
  badge?: ReactNode
}

type Props<Item> = {
  title: string
  isOpen: boolean
  onClose(): void
  /** A hook that returns the items matching `search`. It runs only while the sheet is shown. Bind other arguments. */
  useItems(search: string): PagedQueryState<Item[]>
  describeItem(item: Item): PickerOption
  selectedIds: string[]
  /** A single-choice sheet closes after it. A multiple-choice one is called to toggle. */
  onSelect(item: Item): void
  isMultiple?: boolean
  /** Offers to create an item from the search text, and selects it. */
  creation?:
    | {
        getLabel(name: string): string
        create(fields: { id: string; name: string }): Promise<Item>
      }
    | false
  searchLabel?: string
  emptyMessage?: string
  /** Rendered above the options. */
  header?: ReactNode
}

type CreateRowProps = { label: string; onCreate(): Promise<void> }

function CreateRow({ label, onCreate }: CreateRowProps) {
  const creation = useMutation({ mutationFn: onCreate })
  return (
    <>
      <Row
        title={label}
        titleColor="primary"
        leading={<IconTile icon={Plus} />}
        trailing={creation.isPending && <ActivityIndicator />}
        onPress={() => creation.mutate()}
        disabled={creation.isPending}
        requiresConnection
        style={styles.row}
      />
      {creation.error && <Notice message={getErrorMessage(creation.error)} />}
    </>
  )
}

function PickerContent<Item>(props: Props<Item>) {
  const { useItems, describeItem, selectedIds, isMultiple, creation } = props
  const { t } = useTranslation()
  const [search, setSearch] = useState('')
  const name = search.trim()
  const query = useItems(useDebouncedValue(name))
  const getContentId = useContentId()
  // The sheet already ends with the bottom inset, which the keyboard covers.
  const keyboardOverlap = Math.max(
    useKeyboardState(({ height }) => height) - useSafeAreaInsets().bottom,
    0,
  )
  const hasExactMatch = query.data?.some(
    (item) => describeItem(item).title.toLowerCase() === name.toLowerCase(),
  )

  function selectItem(item: Item) {
    props.onSelect(item)
    if (!isMultiple) props.onClose()
  }

  function renderOption({ item }: { item: Item }) {
    const { id, badge, ...option } = describeItem(item)
    const isSelected = selectedIds.includes(id)
    return (
      <Row
        {...option}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        onPress={() => selectItem(item)}
        trailing={
          <>
            {badge}
            {isSelected && <Icon icon={Check} color="primary" />}
          </>
        }
        style={styles.row}
      />
    )
  }

  function renderEmpty() {
    if (query.data === undefined) return <QueryFallback query={query} />
    if (name) return creation ? null : <NoMatches />
    return (
      <Text color="muted" style={styles.empty}>
        {props.emptyMessage ?? t('common.nothingToChoose')}
      </Text>
    )
  }

  return (
    <View style={[styles.content, { paddingBottom: keyboardOverlap }]}>
      <SearchInput
        label={props.searchLabel ?? t('common.search')}
        value={search}
        onChange={setSearch}
      />
      <BottomSheetFlatList
        data={query.data ?? []}
        keyExtractor={(item: Item) => describeItem(item).id}
        renderItem={renderOption}
        onEndReached={() => loadNextPage(query)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={renderEmpty()}
        ListHeaderComponent={
          <View>
            {props.header}
            {creation && name !== '' && !hasExactMatch && (
              <CreateRow
                label={creation.getLabel(name)}
                onCreate={async () => {
                  selectItem(await creation.create({ id: getContentId(name), name }))
                  setSearch('')
                }}
              />
            )}
          </View>
        }
      />
      {isMultiple && <Button label={t('common.done')} onPress={props.onClose} />}
    </View>
  )
}

/** Chooses one or several items from a searchable, paged list. */
export function PickerSheet<Item>(props: Props<Item>) {
  return (
    <Sheet title={props.title} isOpen={props.isOpen} onClose={props.onClose} isTall>
      <PickerContent {...props} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md },
  row: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  empty: { padding: spacing.xxl, textAlign: 'center' },
})
