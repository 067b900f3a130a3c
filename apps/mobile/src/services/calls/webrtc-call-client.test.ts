// Media itself is tested in Chromium. These tests cover the orders of events that it cannot force.
import { WebRtcCallClient } from './webrtc-call-client'

const CALL_ID = 'call'
const JOINED = { callId: CALL_ID, participantId: 'self', iceServers: [] }

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs)

function createConnection() {
  const transceivers = []
  const addTransceiver = (kind) => {
    const sender = {
      track: null,
      replaceTrack: async (track) => Object.assign(sender, { track }),
      getStats: async () => new Map(),
    }
    transceivers.push({ mid: String(transceivers.length), sender, receiver: { track: { kind } } })
  }
  const connection = {
    addTransceiver,
    getTransceivers: () => transceivers,
    createOffer: jest.fn(async () => ({ sdp: 'offer' })),
    createAnswer: async () => ({ sdp: 'answer' }),
    setLocalDescription: async () => undefined,
    async setRemoteDescription(remoteDescription) {
      if (transceivers.length === 0) ['audio', 'video'].forEach(addTransceiver)
      Object.assign(connection, { remoteDescription })
    },
    addIceCandidate: jest.fn(async () => undefined),
    close: jest.fn(),
  }
  return connection
}

async function startClient(captureTrack = async (constraints) => ({ constraints })) {
  const listeners = {}
  const sentFrames = []
  const connection = createConnection()
  const releaseTrack = jest.fn()
  const getCallId = jest.fn(async () => CALL_ID)
  const subscribeAs = (name) => (listener) => {
    listeners[name] = listener
    return () => delete listeners[name]
  }
  const client = new WebRtcCallClient(
    { createPeerConnection: () => connection, captureTrack, releaseTrack, videoConstraints: {} },
    {
      isReady: () => true,
      sendFrame: (frame) => sentFrames.push(frame),
      subscribeToFrames: subscribeAs('frame'),
      subscribeToReadiness: subscribeAs('readiness'),
    },
  )
  client.joinCall({ mode: 'video', getCallId })
  await advanceTime()
  return {
    client,
    connection,
    releaseTrack,
    getCallId,
    setReady: (isReady) => listeners.readiness(isReady),
    listSent: (type) => sentFrames.filter((frame) => frame.type === type),
    async receiveFrame(type, data) {
      listeners.frame({ type, data })
      await advanceTime()
    },
  }
}

async function joinWithPeer(options = {}) {
  const call = await startClient()
  await call.receiveFrame('call.joined', JOINED)
  const defaults = { isOfferer: false, direction: 'sendrecv', isVideoRequested: false }
  await call.receiveFrame('call.peer_open', { peerId: 'peer', ...defaults, ...options })
  return call
}

const buildOffer = (participantIdsByMid = {}) => ({
  peerId: 'peer',
  type: 'offer',
  sdp: 'offer',
  participantIdsByMid,
})

it('buffers a candidate until the description is set', async () => {
  const { connection, receiveFrame } = await joinWithPeer()
  await receiveFrame('call.candidate', { peerId: 'peer', candidate: 'early' })
  expect(connection.addIceCandidate).not.toHaveBeenCalled()
  await receiveFrame('call.description', buildOffer())
  expect(connection.addIceCandidate).toHaveBeenCalledTimes(1)
})

it('follows a receive-only peer that gives a mid to another participant', async () => {
  const { client, connection, receiveFrame } = await joinWithPeer({ direction: 'recvonly' })
  await receiveFrame('call.participants', { participants: [{ id: 'first' }, { id: 'second' }] })
  await receiveFrame('call.description', buildOffer({ 1: 'first' }))
  await receiveFrame('call.description', buildOffer({ 1: 'second' }))
  const [audio, video] = connection.getTransceivers()
  const tracks = client.getParticipants().map(({ videoTrack }) => videoTrack)
  expect(tracks).toEqual([undefined, video.receiver.track])
  expect(audio.sender.track).toBeNull()
})

it('restarts ICE when a connection that it offered fails', async () => {
  const { connection } = await joinWithPeer({ isOfferer: true })
  connection.connectionState = 'failed'
  connection.onconnectionstatechange()
  await advanceTime()
  expect(connection.createOffer).toHaveBeenLastCalledWith({ iceRestart: true })
})

it('releases a device that opens after the user has left', async () => {
  let grantPermission = (_track) => undefined
  const permission = new Promise((resolve) => {
    grantPermission = resolve
  })
  const { client, releaseTrack, getCallId } = await startClient(() => permission)
  client.leaveCall()
  grantPermission({ kind: 'audio' })
  await advanceTime()
  expect(releaseTrack).toHaveBeenCalledTimes(1)
  expect(getCallId).not.toHaveBeenCalled()
})

it('joins muted and without video when both devices are denied', async () => {
  const { listSent } = await startClient(() => Promise.reject(new Error('Permission denied.')))
  expect(listSent('call.join')).toMatchObject([{ data: { isMuted: true, isCameraEnabled: false } }])
})

it('fails a join that is not answered', async () => {
  const { client, releaseTrack } = await startClient()
  await advanceTime(15_000)
  expect(client.store.getState()).toMatchObject({ status: 'ended', errorCode: 'call_timeout' })
  expect(releaseTrack).toHaveBeenCalledTimes(2)
})

it('rejoins muted if it was muted while reconnecting', async () => {
  const { client, setReady, listSent } = await joinWithPeer()
  setReady(false)
  client.setMicrophoneMuted(true)
  await advanceTime()
  setReady(true)
  expect(listSent('call.join').map(({ data }) => data.isMuted)).toEqual([false, true])
})

it('rejoins after an interruption', async () => {
  const { client, receiveFrame, listSent } = await joinWithPeer()
  await receiveFrame('call.error', { callId: CALL_ID, code: 'call_interrupted' })
  await advanceTime(1_000)
  expect(client.store.getState().status).toBe('reconnecting')
  expect(listSent('call.join')).toHaveLength(2)
})

it('ends after a minute without a connection', async () => {
  const { client, setReady } = await joinWithPeer()
  setReady(false)
  await advanceTime(60_000)
  expect(client.store.getState()).toMatchObject({ status: 'ended', errorCode: 'call_timeout' })
})
