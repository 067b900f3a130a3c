import { LocalMedia } from './local-media'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const flushPromises = () => jest.advanceTimersByTimeAsync(0)

/** Starts a video call whose capture of `pendingKind` waits for `grantPermission`. */
async function startWithPendingPermission(pendingKind) {
  let grantPermission = () => undefined
  const permission = new Promise((resolve) => {
    grantPermission = resolve
  })
  const sessionEvents = []
  const platform = {
    async captureTrack(constraints) {
      const [kind] = Object.keys(constraints)
      if (kind === pendingKind) await permission
      return { kind }
    },
    releaseTrack: jest.fn(),
    audioSession: {
      start: async () => sessionEvents.push('start'),
      enableBackgroundAudio: async () => sessionEvents.push('background'),
      stop: async () => sessionEvents.push('stop'),
    },
  }
  const media = new LocalMedia(platform, jest.fn())
  void media.start('video')
  await flushPromises()
  return { media, platform, sessionEvents, grantPermission }
}

it('releases the microphone while the camera is still opening', async () => {
  const { media, platform } = await startWithPendingPermission('video')
  media.release()
  await flushPromises()
  expect(platform.releaseTrack.mock.calls).toMatchObject([[{ kind: 'audio' }]])
})

it('starts no background service for a microphone that opens after release', async () => {
  const { media, sessionEvents, grantPermission } = await startWithPendingPermission('audio')
  media.release()
  grantPermission()
  await flushPromises()
  expect(sessionEvents).toEqual(['start', 'stop'])
})

it('stops the audio session of one call before the next call starts it', async () => {
  const { media, platform, sessionEvents, grantPermission } =
    await startWithPendingPermission('video')
  media.release()
  void new LocalMedia(platform, jest.fn()).start('audio')
  await flushPromises()
  grantPermission()
  await flushPromises()
  expect(sessionEvents).toEqual(['start', 'background', 'stop', 'start', 'background'])
})
