import { useEffect, useRef, useState } from 'react'
import type { CallParticipant } from '../../services/calls/types'

const TILES_PER_PAGE = 9
export const ORDER_HOLD_MS = 3_000

/** The number of tiles in each row, for a page of 1 to 9 tiles. */
const ROW_SIZES = [
  [1],
  [1, 1],
  [1, 2],
  [2, 2],
  [1, 2, 2],
  [2, 2, 2],
  [2, 2, 3],
  [2, 3, 3],
  [3, 3, 3],
]

/** As fractions of the page. */
export type TileFrame = { left: number; top: number; width: number; height: number }

export function listTileFrames(tileCount: number): TileFrame[] {
  const rowSizes = ROW_SIZES[tileCount - 1] ?? []
  return rowSizes.flatMap((rowSize, rowIndex) =>
    Array.from({ length: rowSize }, (_, columnIndex) => ({
      left: columnIndex / rowSize,
      top: rowIndex / rowSizes.length,
      width: 1 / rowSize,
      height: 1 / rowSizes.length,
    })),
  )
}

/** Orders by `speakerIds`, then by joining. The user's own tile is the last of the first page. */
export function splitIntoPages(
  participants: CallParticipant[],
  speakerIds: string[],
): CallParticipant[][] {
  const others = participants.filter(({ isSelf }) => !isSelf)
  const ordered = [
    ...speakerIds.flatMap((speakerId) => others.filter(({ id }) => id === speakerId)),
    ...others.filter(({ id }) => !speakerIds.includes(id)),
  ]
  ordered.splice(TILES_PER_PAGE - 1, 0, ...participants.filter(({ isSelf }) => isSelf))
  return Array.from({ length: Math.ceil(ordered.length / TILES_PER_PAGE) }, (_, pageIndex) =>
    ordered.slice(pageIndex * TILES_PER_PAGE, (pageIndex + 1) * TILES_PER_PAGE),
  )
}

/** Those who have spoken, latest first. After a change, the order holds for `ORDER_HOLD_MS`. */
export function useSpeakerIds(participants: CallParticipant[]): string[] {
  const [speakerIds, setSpeakerIds] = useState<string[]>([])
  const changedAt = useRef(0)
  const speakingIds = participants
    .filter(({ isSpeaking, isSelf }) => isSpeaking && !isSelf)
    .map(({ id }) => id)
  const leadingIds = speakerIds.slice(0, speakingIds.length)
  const pendingKey = speakingIds.every((id) => leadingIds.includes(id)) ? '' : speakingIds.join()

  useEffect(() => {
    if (!pendingKey) return
    const timer = setTimeout(
      () => {
        changedAt.current = Date.now()
        setSpeakerIds((current) => [...new Set([...pendingKey.split(','), ...current])])
      },
      Math.max(0, changedAt.current + ORDER_HOLD_MS - Date.now()),
    )
    return () => clearTimeout(timer)
  }, [pendingKey])

  return speakerIds
}
