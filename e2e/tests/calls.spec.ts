import { type App, expect, type OpenOptions, test } from '../support/app'
import {
  createCallGroup,
  expectReleasedDevices,
  expectRisingMedia,
  MEDIA_TIMEOUT,
  observeMedia,
  openDevices,
  readPeerStatistics,
} from '../support/calls'
import { openChannel } from '../support/chat'

const NAMES = ['Olivia Owner', 'Ben Brandt', 'Cleo Chen']

async function startPairCall(openApp: (options: OpenOptions) => Promise<App>, mode = 'video') {
  const group = await createCallGroup(NAMES.slice(0, 2))
  const [caller, callee] = await openDevices(openApp, [group.owner, ...group.members])
  await caller.press(`Start ${mode} call`)
  await callee.press('Answer')
  await expectRisingMedia(callee, 1, ['audioEnergy'])
  return { ...group, caller, callee }
}

test('acceptance check 9: three people see and hear each other, and a note links to the call', async ({
  openApp,
}) => {
  test.slow()
  const { owner, members, channel } = await createCallGroup(NAMES)
  const apps = await openDevices(openApp, [owner, ...members])
  const [olivia, ben, cleo] = apps
  await olivia.press('Start video call')
  await ben.press('Answer')
  await cleo.press('Decline')
  await cleo.press('Join: Video call')
  for (const app of apps) await expectRisingMedia(app, 2)

  await olivia.press('Notes')
  await olivia.fill('Note', 'Launch moves to May')
  await expectRisingMedia(olivia, 2, ['audioEnergy'])
  for (const app of apps) await app.press('Leave call')
  for (const app of apps) await expectReleasedDevices(app)
  await expect(olivia.findText('Saved')).toBeVisible()
  await expect(ben.findText(/3 people · \d+ (sec|min)$/)).toBeVisible()

  const [call] = await owner.listItems(`/channels/${channel.id}/calls`)
  const [note] = await owner.listItems(`${owner.workspacePath}/notes`)
  expect(await owner.send('GET', `/notes/${note.id}`)).toMatchObject({
    callId: call.id,
    body: 'Launch moves to May',
    attendees: [...NAMES].sort().map((displayName) => ({ displayName })),
  })
})

test('someone who is removed from the channel is dropped from its call', async ({ openApp }) => {
  const { owner, members, channel, caller, callee } = await startPairCall(openApp, 'audio')
  await owner.send('DELETE', `/channels/${channel.id}/members/${members[0].userId}`)
  await expect(callee.findText('This call is no longer available to you.')).toBeVisible()
  await expectReleasedDevices(callee)
  await expect.poll(() => readPeerStatistics(caller)).toEqual([])
  await expect(caller.findText(/Waiting for others$/)).toBeVisible()
})

test('a dropped connection shows Reconnecting and then carries media again', async ({
  openApp,
}) => {
  const { caller, callee } = await startPairCall(openApp)
  await callee.page.context().setOffline(true)
  await expect(callee.findText('Reconnecting…')).toBeVisible()
  await callee.page.context().setOffline(false)
  await expect(callee.findText('Reconnecting…')).toBeHidden(MEDIA_TIMEOUT)
  for (const app of [callee, caller]) await expectRisingMedia(app, 1)
})

test('video stops while the call is in the bar, and audio goes on', async ({ openApp }) => {
  const { caller, callee } = await startPairCall(openApp)
  await expectRisingMedia(callee, 1)
  await callee.press('Back')
  const listSentKinds = () =>
    caller.page.evaluate(() =>
      window.mediaLog.connections[0].getSenders().flatMap(({ track }) => track?.kind ?? []),
    )
  await expect.poll(listSentKinds).toEqual(['audio'])
  await expectRisingMedia(callee, 1, ['audioEnergy'])
  await callee.press(/^Return to call/)
  await expectRisingMedia(callee, 1)
})

test('speaking, muting and the camera show on the other device', async ({ openApp }) => {
  const { caller, callee } = await startPairCall(openApp, 'audio')
  await expect(callee.find('img', 'Olivia Owner, speaking')).toBeVisible(MEDIA_TIMEOUT)
  await caller.press('Mute')
  await expect(callee.find('img', 'Olivia Owner, muted')).toBeVisible()
  await caller.press('Turn camera on')
  await expectRisingMedia(callee, 1, ['decodedFrameCount'])
})

test('a denied camera joins with audio under a banner', async ({ openApp }) => {
  const { owner, members } = await createCallGroup(NAMES.slice(0, 2))
  const [caller] = await openDevices(openApp, [owner])
  const callee = await openApp({ actor: members[0] })
  await observeMedia(callee, 'video')
  await openChannel(callee)
  await caller.press('Start video call')
  await callee.press('Answer')
  await expect(callee.find('button', /Allow the camera in Settings/)).toBeVisible()
  await expectRisingMedia(callee, 1)
  await expectRisingMedia(caller, 1, ['audioEnergy'])
})

test('an event’s call is joined from Home, and its note links to the event and project', async ({
  openApp,
}) => {
  const { owner } = await createCallGroup(NAMES.slice(0, 1))
  const project = await owner.createProject('Spring launch')
  const event = await owner.send('POST', `${owner.workspacePath}/events`, {
    title: 'Launch review',
    projectId: project.id,
    hasCall: true,
    startsAt: new Date().toISOString(),
    endsAt: new Date(Date.now() + 3_600_000).toISOString(),
  })
  const app = await openApp({ actor: owner })
  await app.press('Join: Launch review')
  await app.press('Notes')
  await app.fill('Note', 'Agreed')
  await expect(app.findText('Saved')).toBeVisible()
  await app.press('Back')
  await app.press('Notes')
  await expect(app.find('textbox', 'Note')).toHaveValue('Agreed')
  expect(await owner.listItems(`${owner.workspacePath}/notes`)).toMatchObject([
    { eventId: event.id, projectId: project.id, title: 'Launch review' },
  ])
})
