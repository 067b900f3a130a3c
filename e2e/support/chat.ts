import { randomUUID } from 'node:crypto'
import type { FileChooser } from '@playwright/test'
import { Actor } from './api'
import { type App, expect } from './app'
import { inviteMember } from './invites'

export const GROUP_NAME = 'Launch crew'

/** A new workspace with two people in one group. */
export async function createGroup(name = GROUP_NAME, memberName = 'Ben Brandt') {
  const owner = await Actor.createOwner()
  const member = await inviteMember(owner, memberName)
  const channel = await owner.send('POST', `${owner.workspacePath}/channels`, {
    kind: 'group',
    name,
    memberIds: [member.userId],
  })
  const postMessage = (author: Actor, body: string, fields: object = {}) =>
    author.send('POST', `/channels/${channel.id}/messages`, { id: randomUUID(), body, ...fields })
  return { owner, member, channel, postMessage }
}

export async function openChannel(app: App, name = GROUP_NAME): Promise<void> {
  await app.openTab(/^Chat/)
  await app.press(new RegExp(`^${name}`))
  await expect(app.find('textbox', 'Message')).toBeVisible()
}

export async function sendMessage(app: App, body: string): Promise<void> {
  await app.fill('Message', body)
  await app.press('Send')
  await expect(app.find('textbox', 'Message')).toHaveValue('')
}

export function openMessageMenu(app: App, text: string | RegExp): Promise<void> {
  return app
    .findText(text)
    .last()
    .click({ delay: 500, position: { x: 4, y: 4 } })
}

/** Presses the button that opens a picker, and answers it with `files`. */
export async function chooseFiles(
  app: App,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const chooser = app.page.waitForEvent('filechooser')
  await app.press(buttonName)
  await (await chooser).setFiles(files)
}

export async function createPhoto(app: App, name = 'Shelf.jpg') {
  return { name, mimeType: 'image/jpeg', buffer: await app.page.screenshot({ type: 'jpeg' }) }
}

/** Records one second of a 300 × 150 canvas. */
export async function createVideo(app: App) {
  const bytes = await app.page.evaluate(async () => {
    const canvas = document.createElement('canvas')
    const timer = setInterval(() => canvas.getContext('2d')?.fillRect(0, 0, 300, 150), 50)
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' })
    recorder.onstart = () => setTimeout(() => recorder.stop(), 1_000)
    recorder.start()
    const { data } = await new Promise<BlobEvent>((resolve) => {
      recorder.ondataavailable = resolve
    })
    clearInterval(timer)
    return Array.from(new Uint8Array(await data.arrayBuffer()))
  })
  return { name: 'Walk-through.webm', mimeType: 'video/webm', buffer: Buffer.from(bytes) }
}

export function createDocument(name = 'Price list.pdf') {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7 prices') }
}
