import { Actor } from './api'
import { type App, expect, type OpenOptions } from './app'
import { GROUP_NAME, openChannel } from './chat'
import { inviteMember } from './invites'

type MediaLog = {
  connections: RTCPeerConnection[]
  capturedTracks: MediaStreamTrack[]
}

declare global {
  interface Window {
    mediaLog: MediaLog
  }
}

export type PeerStatistics = { decodedFrameCount: number; audioEnergy: number }

export const MEDIA_TIMEOUT = { timeout: 30_000 }

/** A new workspace whose people, the owner first, are all in one group. */
export async function createCallGroup(names: string[], groupName = GROUP_NAME) {
  const owner = await Actor.createOwner(names[0])
  const members = await Promise.all(names.slice(1).map((name) => inviteMember(owner, name)))
  const channel = await owner.send('POST', `${owner.workspacePath}/channels`, {
    kind: 'group',
    name: groupName,
    memberIds: members.map(({ userId }) => userId),
  })
  return { owner, members, channel }
}

/** Records what the page opens from now on. `deniedKind` fails as a denied permission does. */
export function observeMedia(app: App, deniedKind?: 'audio' | 'video'): Promise<void> {
  return app.page.evaluate((kind) => {
    const log: MediaLog = { connections: [], capturedTracks: [] }
    window.mediaLog = log
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration)
        log.connections.push(this)
      }
    }
    const { mediaDevices } = navigator
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices)
    mediaDevices.getUserMedia = async (constraints) => {
      if (kind && constraints?.[kind]) throw new DOMException('Denied.', 'NotAllowedError')
      const stream = await getUserMedia(constraints)
      log.capturedTracks.push(...stream.getTracks())
      return stream
    }
  }, deniedKind)
}

/** Opens the group on one device for each actor, alternating between the two server workers. */
export function openDevices(openApp: (options: OpenOptions) => Promise<App>, actors: Actor[]) {
  return Promise.all(
    actors.map(async (actor, index) => {
      const app = await openApp({ actor, workerIndex: index % 2 === 0 ? 0 : 1 })
      await observeMedia(app)
      await openChannel(app)
      return app
    }),
  )
}

/** One entry for each open peer connection. */
export function readPeerStatistics(app: App): Promise<PeerStatistics[]> {
  return app.page.evaluate(() => {
    const connections = window.mediaLog.connections.filter(
      ({ signalingState }) => signalingState !== 'closed',
    )
    return Promise.all(
      connections.map(async (connection) => {
        const statistics = { decodedFrameCount: 0, audioEnergy: 0 }
        for (const report of (await connection.getStats()).values()) {
          if (report.type !== 'inbound-rtp') continue
          statistics.decodedFrameCount += report.framesDecoded ?? 0
          statistics.audioEnergy += report.totalAudioEnergy ?? 0
        }
        return statistics
      }),
    )
  })
}

/** Waits until `app` has `peerCount` peers, and each of `measures` has risen for all of them. */
export async function expectRisingMedia(
  app: App,
  peerCount: number,
  measures: (keyof PeerStatistics)[] = ['decodedFrameCount', 'audioEnergy'],
): Promise<void> {
  await expect.poll(() => readPeerStatistics(app), MEDIA_TIMEOUT).toHaveLength(peerCount)
  const initial = await readPeerStatistics(app)
  const listRises = async () =>
    (await readPeerStatistics(app)).map((current, index) =>
      measures.filter((measure) => current[measure] > (initial[index]?.[measure] ?? 0)),
    )
  await expect.poll(listRises, MEDIA_TIMEOUT).toEqual(initial.map(() => measures))
}

export async function expectReleasedDevices(app: App): Promise<void> {
  const listStates = () =>
    app.page.evaluate(() => [
      ...new Set(window.mediaLog.capturedTracks.map((track) => track.readyState)),
    ])
  await expect.poll(listStates).toEqual(['ended'])
  expect(await readPeerStatistics(app)).toEqual([])
}
