import { onlineManager } from '@tanstack/react-query'
import fc from 'fast-check'
import { ApiError } from '../api'
import { createOutboxStorage, Outbox } from '.'

const createError = (status, code = 'error') => new ApiError(status, { code, message: code })

function createMemoryStorage() {
  const jsonById = new Map()
  let isNextWriteFailing = false
  function checkWrite() {
    if (!isNextWriteFailing) return
    isNextWriteFailing = false
    throw new Error('SQLITE_FULL')
  }
  return {
    failNextWrite() {
      isNextWriteFailing = true
    },
    loadItems: async () =>
      [...jsonById.values()]
        .map((json) => JSON.parse(json))
        .sort((a, b) => a.sequence - b.sequence),
    saveItem: async (item) => {
      checkWrite()
      jsonById.set(item.id, JSON.stringify(item))
    },
    deleteItems: async (items) => {
      checkWrite()
      for (const { id } of items) jsonById.delete(id)
    },
  }
}

/** A server that stores each item once. Each request meets the next of `faults`. */
function createServer(faults = []) {
  const textById = new Map()
  const operation = {
    kind: 'text.create',
    async send({ id, payload }) {
      const fault = faults.shift()
      if (fault === 'slow refusal') {
        await new Promise((resolve) => setTimeout(resolve, 1000))
        throw createError(404)
      }
      if (fault === 'lost request') throw createError(undefined)
      if (fault === 'unauthorized') throw createError(401)
      if (fault === 'gone') throw createError(410)
      if (fault === 'refusal' && !textById.has(id)) throw createError(403, 'forbidden')
      if (fault === '5xx before commit') throw createError(500)
      if (!textById.has(id)) textById.set(id, payload)
      if (fault === 'lost response') throw createError(undefined)
      if (fault === '5xx after commit') throw createError(502)
      if (fault === 'no response') await new Promise((resolve) => setTimeout(resolve, 15_000))
    },
    applyResult: jest.fn(),
    describe: (text) => ({ title: text, text }),
  }
  const updateOperation = { ...operation, kind: 'text.update' }
  return { operation, updateOperation, listTexts: () => [...textById.values()] }
}

let outboxes = []

async function startOutbox(server, storage = createMemoryStorage()) {
  const outbox = new Outbox(storage, [server.operation, server.updateOperation])
  outboxes.push(outbox)
  await outbox.start()
  return outbox
}

const enqueueText = (outbox, server, text, entityId = text) =>
  outbox.enqueue(server.operation, { workspaceId: 'workspace', entityId, payload: text })

const enqueueUpdate = (outbox, server, text) =>
  outbox.enqueue(server.updateOperation, {
    workspaceId: 'workspace',
    entityId: 'entity',
    payload: text,
  })

const runTimers = () => jest.advanceTimersByTimeAsync(30 * 60_000)

function stopOutboxes() {
  for (const outbox of outboxes) outbox.stop()
  outboxes = []
  onlineManager.setOnline(true)
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => {
  stopOutboxes()
  jest.useRealTimers()
})

it('stores each item once and in order, or keeps it as failed, under any faults', async () => {
  const faults = fc.array(
    fc.constantFrom(
      'none',
      'lost request',
      'lost response',
      'no response',
      '5xx before commit',
      '5xx after commit',
      'refusal',
      'unauthorized',
    ),
    { maxLength: 30, size: 'max' },
  )
  const steps = fc.array(
    fc.constantFrom(
      'enqueue',
      'enqueue',
      'restart',
      'disconnect',
      'reconnect',
      'wait',
      'storage failure',
    ),
    { maxLength: 40, size: 'max' },
  )

  await fc.assert(
    fc.asyncProperty(faults, steps, async (faultList, stepList) => {
      const server = createServer([...faultList])
      const storage = createMemoryStorage()
      const texts = []
      let outbox = await startOutbox(server, storage)
      for (const step of stepList) {
        if (step === 'enqueue') {
          const text = `text ${texts.length}`
          await enqueueText(outbox, server, text).then(
            () => texts.push(text),
            (error) => expect(error.code).toBe('storage_full'),
          )
        }
        if (step === 'storage failure') storage.failNextWrite()
        if (step === 'restart') {
          outbox.stop()
          await jest.advanceTimersByTimeAsync(0)
          outbox = await startOutbox(server, storage)
        }
        if (step === 'disconnect' || step === 'reconnect')
          onlineManager.setOnline(step === 'reconnect')
        if (step === 'wait') await jest.advanceTimersByTimeAsync(2000)
      }
      onlineManager.setOnline(true)
      await runTimers()

      const failedTexts = outbox.items.map(({ payload }) => payload)
      expect(outbox.items.every(({ failure }) => failure?.code === 'forbidden')).toBe(true)
      expect(server.listTexts()).toEqual(texts.filter((text) => !failedTexts.includes(text)))
      stopOutboxes()
    }),
    { seed: 20270111, numRuns: 300 },
  )
})

it('keeps the order when the first two requests time out', async () => {
  const server = createServer(['lost request', 'lost request'])
  const outbox = await startOutbox(server)
  for (const text of ['1', '2', '3']) await enqueueText(outbox, server, text)
  await runTimers()
  expect(server.listTexts()).toEqual(['1', '2', '3'])
})

it('leaves one copy when a response is lost and the app restarts a week later', async () => {
  const server = createServer(['lost response'])
  const storage = createMemoryStorage()
  const outbox = await startOutbox(server, storage)
  await enqueueText(outbox, server, 'Hello')
  await jest.advanceTimersByTimeAsync(0)
  outbox.stop()
  await jest.advanceTimersByTimeAsync(7 * 24 * 3_600_000)
  const restarted = await startOutbox(server, storage)
  await runTimers()
  expect([server.listTexts(), restarted.items]).toEqual([['Hello'], []])
})

it('sends a refused item on Retry', async () => {
  const server = createServer(['refusal'])
  const outbox = await startOutbox(server)
  await enqueueText(outbox, server, 'Hello')
  await runTimers()
  await outbox.retry('Hello')
  await runTimers()
  expect(server.listTexts()).toEqual(['Hello'])
})

async function startWithRefusedCreate(laterFaults = []) {
  const server = createServer(['refusal', ...laterFaults])
  const outbox = await startOutbox(server)
  await enqueueText(outbox, server, 'Created', 'entity')
  await runTimers()
  return { server, outbox }
}

it('sends a retried item before the edits that were queued after it', async () => {
  const { server, outbox } = await startWithRefusedCreate()
  onlineManager.setOnline(false)
  await enqueueUpdate(outbox, server, 'Edited')
  await outbox.retry('entity')
  onlineManager.setOnline(true)
  await runTimers()
  expect(server.listTexts()).toEqual(['Created', 'Edited'])
})

it('amends a refused create whose later edit was refused too', async () => {
  const { server, outbox } = await startWithRefusedCreate(['refusal'])
  await enqueueUpdate(outbox, server, 'Edited')
  await runTimers()
  await outbox.amend(server.operation, 'entity', () => 'Corrected')
  await runTimers()
  expect(server.listTexts()).toEqual(['Corrected'])
})

it('does not restore an item that was cancelled during its request', async () => {
  const { server, outbox } = await startWithRefusedCreate(['slow refusal'])
  await enqueueUpdate(outbox, server, 'Edited')
  await jest.advanceTimersByTimeAsync(0)
  await outbox.cancelCreate(server.operation, 'entity')
  await runTimers()
  expect(outbox.items).toEqual([])
})

it('reports that an item cannot be discarded during its request', async () => {
  const server = createServer(['no response'])
  const outbox = await startOutbox(server)
  await enqueueText(outbox, server, 'Hello')
  await jest.advanceTimersByTimeAsync(0)
  expect(await outbox.discard(outbox.items[0].id)).toBe(false)
})

it('keeps an item queued after a 401', async () => {
  const server = createServer(['unauthorized'])
  const outbox = await startOutbox(server)
  await enqueueText(outbox, server, 'Hello')
  await jest.advanceTimersByTimeAsync(0)
  expect(outbox.items).toEqual([expect.not.objectContaining({ failure: expect.anything() })])
})

it('counts a 410 as delivered', async () => {
  const server = createServer(['gone'])
  const outbox = await startOutbox(server)
  await enqueueText(outbox, server, 'Hello')
  await runTimers()
  expect([server.listTexts(), outbox.items]).toEqual([[], []])
})

it('amends an item that has not been attempted', async () => {
  onlineManager.setOnline(false)
  const server = createServer()
  const outbox = await startOutbox(server)
  await enqueueText(outbox, server, 'Helo', 'entity')
  await outbox.amend(server.operation, 'entity', () => 'Hello')
  onlineManager.setOnline(true)
  await runTimers()
  expect(server.listTexts()).toEqual(['Hello'])
})

it('refuses to amend or cancel an item that has been attempted', async () => {
  const server = createServer(['lost response'])
  const outbox = await startOutbox(server)
  await enqueueText(outbox, server, 'Hello', 'entity')
  await jest.advanceTimersByTimeAsync(0)
  expect(await outbox.amend(server.operation, 'entity', () => 'Changed')).toBe(false)
  expect(await outbox.cancelCreate(server.operation, 'entity')).toBe(false)
})

it('rejects a write that cannot be stored, and does not show it', async () => {
  const server = createServer()
  const storage = {
    ...createMemoryStorage(),
    saveItem: () => Promise.reject(new Error('SQLITE_FULL')),
  }
  const outbox = await startOutbox(server, storage)
  await expect(enqueueText(outbox, server, 'Hello')).rejects.toMatchObject({ code: 'storage_full' })
  expect(outbox.items).toEqual([])
})

it('does not load the items of another account', async () => {
  onlineManager.setOnline(false)
  const server = createServer()
  await enqueueText(
    await startOutbox(server, createOutboxStorage('server|mara', jest.fn())),
    server,
    'Hello',
  )
  const other = await startOutbox(server, createOutboxStorage('server|ada', jest.fn()))
  expect(other.items).toEqual([])
})
