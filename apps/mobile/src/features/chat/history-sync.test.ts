import fc from 'fast-check'
import { buildMessage } from '../../../dev/testing/chat-rows'
import { getOlderCursor, listMessages } from './history'
import { HistorySync } from './history-sync'

const PAGE_SIZE = 3
const CHANGE_LIMIT = 5

/** One channel of the server, with the counter of docs/realtime.md. */
class ChannelModel {
  counter = 0
  messages = []

  sendMessage() {
    const sequence = ++this.counter
    this.messages.push(buildMessage({ id: `m${sequence}`, sequence, revision: sequence }))
    return this.messages.at(-1)
  }

  changeMessage(selector, changes) {
    const index = selector % this.messages.length
    const message = this.messages[index]
    if (!message || message.deletedAt) return undefined
    this.messages[index] = { ...message, ...changes, revision: ++this.counter }
    return this.messages[index]
  }

  getPage(cursor) {
    const older = this.messages.filter(({ sequence }) => !cursor || sequence < Number(cursor))
    const items = older.slice(-PAGE_SIZE).reverse()
    return { items, nextCursor: older.length > PAGE_SIZE ? String(items.at(-1).sequence) : null }
  }

  getChanges(afterMessageId) {
    const sequence = this.messages.find(({ id }) => id === afterMessageId)?.sequence ?? 0
    const changed = this.messages
      .filter(({ revision }) => revision > sequence)
      .sort((first, second) => first.revision - second.revision)
    const nextCursor = changed.length > CHANGE_LIMIT ? 'more' : null
    return { items: changed.slice(0, CHANGE_LIMIT), nextCursor }
  }
}

const flushPromises = async () => {
  for (let count = 0; count < 12; count++) await undefined
}

/** A device whose frames and responses wait until the test delivers them. */
class Device {
  history = undefined
  isConnected = false
  connectionId = 0
  frames = []
  responses = []

  constructor(server) {
    this.server = server
    this.createSync()
  }

  createSync() {
    const respond = (page, isSynchronizing) =>
      new Promise((resolve) =>
        this.responses.push({ deliver: () => resolve(page), isSynchronizing }),
      )
    this.sync = new HistorySync({
      readHistory: () => this.history,
      writeHistory: (history) => {
        this.history = history
      },
      fetchPage: (cursor) => respond(this.server.getPage(cursor), cursor === null),
      fetchChanges: (id) => respond(this.server.getChanges(id), true),
      getConnectionId: () => this.connectionId,
    })
  }

  /** The query runs one fetch at a time, so an earlier one is cancelled. */
  synchronize() {
    this.responses = this.responses.filter(({ isSynchronizing }) => !isSynchronizing)
    void this.sync.synchronize()
  }

  publishChange(message, isOwn) {
    if (!message) return
    if (this.isConnected) this.frames.push(message)
    if (isOwn) this.responses.push({ deliver: () => this.sync.receiveMessage(message, 'response') })
  }

  connect() {
    if (this.isConnected) return
    this.isConnected = true
    this.connectionId += 1
    this.synchronize()
  }

  disconnect() {
    this.isConnected = false
    this.frames = []
  }

  restart() {
    this.disconnect()
    this.responses = []
    this.history &&= {
      pages: this.history.pages.slice(0, 2),
      pageParams: this.history.pageParams.slice(0, 2),
    }
    this.createSync()
  }

  deliverFrame() {
    const message = this.frames.shift()
    if (message) this.sync.receiveMessage(message, 'frame')
  }

  async deliverResponse(selector) {
    this.responses.splice(selector % this.responses.length, 1)[0]?.deliver()
    await flushPromises()
  }

  async deliverAll() {
    while (this.frames.length > 0) this.deliverFrame()
    while (this.responses.length > 0) await this.deliverResponse(0)
  }
}

const changeMessage = (changes) => (device, selector, isOwn) =>
  device.publishChange(device.server.changeMessage(selector, changes), isOwn)

const STEPS = {
  send: (device, _selector, isOwn) => device.publishChange(device.server.sendMessage(), isOwn),
  edit: changeMessage({ body: 'Edited' }),
  delete: changeMessage({ body: '', deletedAt: '2026-01-05T10:00:00Z' }),
  react: changeMessage({ reactions: [{ emoji: '👍', userIds: ['user'] }] }),
  connect: (device) => device.connect(),
  disconnect: (device) => device.disconnect(),
  restart: (device) => device.restart(),
  open: (device) => {
    device.sync.requestReload()
    device.synchronize()
  },
  refetch: (device) => device.synchronize(),
  loadOlder: (device) => void device.sync.loadOlderPage(),
  deliverFrame: (device) => device.deliverFrame(),
  deliverResponse: (device, selector) => device.deliverResponse(selector),
}

const FREQUENT_STEPS = [
  'send',
  'send',
  'connect',
  'deliverFrame',
  'deliverFrame',
  'deliverResponse',
]

it('equals a fresh fetch after any series of writes, disconnects, restarts and late responses', () => {
  const stepName = fc.constantFrom(...Object.keys(STEPS), ...FREQUENT_STEPS)
  const steps = fc.array(fc.tuple(stepName, fc.nat(50), fc.boolean()), {
    maxLength: 80,
    size: 'max',
  })
  return fc.assert(
    fc.asyncProperty(steps, async (series) => {
      const device = new Device(new ChannelModel())
      for (const [name, selector, isOwn] of [...series, ['connect']]) {
        await STEPS[name](device, selector, isOwn)
        await flushPromises()
      }

      await device.deliverAll()
      while (getOlderCursor(device.history)) {
        void device.sync.loadOlderPage()
        await device.deliverAll()
      }
      expect(listMessages(device.history)).toEqual(device.server.messages)
    }),
    { seed: 4, numRuns: 3_000 },
  )
})
