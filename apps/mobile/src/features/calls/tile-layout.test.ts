import { act, renderHook } from '@testing-library/react-native'
import { listTileFrames, ORDER_HOLD_MS, useSpeakerIds } from './tile-layout'

afterEach(() => jest.useRealTimers())

it.each([1, 2, 3, 4, 5, 6, 7, 8, 9])('fills the page with %i tiles', (tileCount) => {
  const frames = listTileFrames(tileCount)
  expect(frames).toHaveLength(tileCount)
  expect(frames.reduce((area, { width, height }) => area + width * height, 0)).toBeCloseTo(1)
})

it('holds the order before the next speaker moves first', () => {
  jest.useFakeTimers()
  const listSpeaking = (id) => [{ id, isSpeaking: true, isSelf: false }]
  const { result, rerender } = renderHook(useSpeakerIds, { initialProps: listSpeaking('first') })
  act(() => jest.advanceTimersByTime(0))
  rerender(listSpeaking('second'))
  act(() => jest.advanceTimersByTime(ORDER_HOLD_MS - 1))
  expect(result.current).toEqual(['first'])
  act(() => jest.advanceTimersByTime(1))
  expect(result.current).toEqual(['second', 'first'])
})
