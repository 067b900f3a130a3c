import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import { IconButton, Text } from '../../components'
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible'
import type { CallClient, CallParticipant } from '../../services/calls/types'
import { spacing } from '../../theme'
import { ParticipantTile } from './participant-tile'
import { listTileFrames, splitIntoPages, useSpeakerIds } from './tile-layout'

/** Receives video only for the tiles that are on screen. */
function useVideoSubscription(client: CallClient, page: CallParticipant[]): void {
  const shownTiles = useIsScreenVisible() ? page : []
  const idsKey = shownTiles
    .flatMap(({ id, isSelf }) => (isSelf ? [] : [id]))
    .sort()
    .join()
  useEffect(() => client.subscribeToVideo(idsKey ? idsKey.split(',') : []), [client, idsKey])
  useEffect(() => () => client.subscribeToVideo([]), [client])
}

type PagerProps = { pageIndex: number; pageCount: number; onChange(pageIndex: number): void }

function Pager({ pageIndex, pageCount, onChange }: PagerProps) {
  const { t } = useTranslation()
  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label={t('calls.pages.previous')}
        variant="plain"
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Text variant="label" color="muted">
        {t('calls.pages.position', { number: pageIndex + 1, total: pageCount })}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('calls.pages.next')}
        variant="plain"
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  )
}

export function ParticipantGrid({ client }: { client: CallClient }) {
  const { participants, isFrontCamera } = useStore(client.store)
  const { width } = useWindowDimensions()
  const scrollRef = useRef<ScrollView>(null)
  const [selectedIndex, setSelectedIndex] = useState(0)
  const pages = splitIntoPages(participants, useSpeakerIds(participants))
  const pageIndex = Math.max(0, Math.min(selectedIndex, pages.length - 1))
  useVideoSubscription(client, pages[pageIndex] ?? [])

  function showPage(index: number) {
    setSelectedIndex(index)
    scrollRef.current?.scrollTo({ x: index * width, animated: false })
  }

  function renderTiles(page: CallParticipant[], isVisible: boolean) {
    const frames = listTileFrames(page.length)
    return page.map((participant, index) => {
      const frame = frames[index]
      const props = { participant, isVisible, isFrontCamera }
      return frame && <ParticipantTile key={participant.id} frame={frame} {...props} />
    })
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        scrollEnabled={pages.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setSelectedIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        style={styles.fill}
      >
        {[...pages.entries()].map(([index, page]) => (
          <View key={index} aria-hidden={index !== pageIndex} style={[styles.page, { width }]}>
            <View style={styles.fill}>
              {Math.abs(index - pageIndex) <= 1 && renderTiles(page, index === pageIndex)}
            </View>
          </View>
        ))}
      </ScrollView>
      {pages.length > 1 && (
        <Pager pageIndex={pageIndex} pageCount={pages.length} onChange={showPage} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { height: '100%', paddingHorizontal: spacing.sm },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
})
