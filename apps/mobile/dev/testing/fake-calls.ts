import { createStore } from 'zustand'
import type { Schemas } from '../../src/lib/api'
import type {
  CallClient,
  CallParticipant,
  CallServices,
  CallState,
  DeviceKind,
  JoinOptions,
} from '../../src/services/calls/types'
import { WORKSPACE_ID } from './rows'

export type CallScript = {
  /** Includes the user. The others are named "Person 1", "Person 2" and so on. */
  participantCount?: number
  deniedDevices?: DeviceKind[]
  /** The error code of each join attempt, in order. Later attempts succeed. */
  joinErrorCodes?: string[]
}

export function buildCall(fields: Partial<Schemas['CallResponse']> = {}): Schemas['CallResponse'] {
  return {
    id: 'call-1',
    workspaceId: WORKSPACE_ID,
    channelId: 'channel-1',
    eventId: null,
    roomName: 'room',
    mode: 'video',
    startedAt: new Date().toISOString(),
    endedAt: null,
    startedBy: null,
    starter: null,
    participantCount: 1,
    attendeeCount: 1,
    title: 'Launch team',
    projectId: null,
    projectName: null,
    attendees: [],
    noteId: null,
    isIncoming: true,
    ...fields,
  }
}

function buildParticipant(index: number): CallParticipant {
  return {
    id: `participant-${index}`,
    person: {
      userId: `user-${index}`,
      displayName: `Person ${index}`,
      avatarUrl: null,
      role: 'member',
      isFormerMember: false,
    },
    isSelf: index === 0,
    isMuted: false,
    isCameraEnabled: false,
    isSpeaking: false,
    peerStatus: 'connected',
  }
}

/** A call of scripted participants, with no network and no media. */
export class FakeCallClient implements CallClient {
  readonly store = createStore<CallState>(() => ({
    status: 'joining',
    participants: [],
    isMuted: false,
    isCameraEnabled: false,
    isFrontCamera: true,
    isSpeakerOn: false,
    unavailableDevices: [],
  }))
  videoParticipantIds: string[] = []

  constructor(
    private readonly script: CallScript,
    private readonly joinErrorCode: string | undefined,
  ) {}

  async joinCall({ mode, getCallId }: JoinOptions): Promise<void> {
    const { participantCount = 2, deniedDevices = [] } = this.script
    await getCallId()
    if (this.joinErrorCode) return this.endCall(this.joinErrorCode)
    this.store.setState({
      status: 'connected',
      participants: Array.from({ length: participantCount }, (_, index) => buildParticipant(index)),
      isMuted: deniedDevices.includes('audio'),
      isCameraEnabled: mode === 'video' && !deniedDevices.includes('video'),
      isSpeakerOn: mode === 'video',
      unavailableDevices: deniedDevices,
    })
  }

  leaveCall(): void {
    this.endCall()
  }

  endCall(errorCode?: string): void {
    this.store.setState({ status: 'ended', errorCode, participants: [] })
  }

  setMicrophoneMuted(isMuted: boolean): void {
    this.store.setState({ isMuted })
  }

  setCameraEnabled(isCameraEnabled: boolean): void {
    this.store.setState({ isCameraEnabled })
  }

  switchCamera(): void {
    this.store.setState(({ isFrontCamera }) => ({ isFrontCamera: !isFrontCamera }))
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.store.setState({ isSpeakerOn })
  }

  subscribeToVideo(participantIds: string[]): void {
    this.videoParticipantIds = participantIds
  }

  getParticipants(): CallParticipant[] {
    return this.store.getState().participants
  }

  setSpeaker(speakerIndex: number): void {
    const participants = this.getParticipants().map((participant, index) => ({
      ...participant,
      isSpeaking: index === speakerIndex,
    }))
    this.store.setState({ participants })
  }
}

export class FakeCalls implements CallServices {
  readonly clients: FakeCallClient[] = []
  openedSettingsCount = 0

  constructor(private readonly script: CallScript = {}) {}

  createClient = () => {
    const joinErrorCode = this.script.joinErrorCodes?.[this.clients.length]
    const client = new FakeCallClient(this.script, joinErrorCode)
    this.clients.push(client)
    return client
  }

  VideoView = () => null

  openSettings = () => {
    this.openedSettingsCount += 1
  }
}
