import type { Actor } from '../support/api'
import { expect } from '../support/app'
import { createCallGroup, expectRisingMedia, observeMedia, openDevices } from '../support/calls'
import { openChannel } from '../support/chat'
import { serverUrls } from '../support/environment'
import { defineTour } from '../support/screenshots'

const LONG_NAME = 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff of Procurement'
const LONG_TITLE = 'Quarterly business review for the northern and western retail partners'
const NAMES = ['Tariq Sy', 'Rosa Bell', 'Eli Nash', 'Sun Wu', 'Priya Das', 'Luc Caron', 'Ada Lind']

defineTour('calls', async ({ open, capture }) => {
  const { owner, members } = await createCallGroup(['Mara Keller', 'Jon Okafor', 'Ada Lind'])
  const [mara, jon, ada] = await openDevices(open, [owner, ...members])
  await mara.press('Start video call')
  await expect(mara.findText(/Waiting for others$/)).toBeVisible()
  await capture(mara, 'calls-alone')
  await capture(jon, 'calls-incoming')
  await jon.press('Answer')
  await expectRisingMedia(mara, 1)
  await capture(mara, 'calls-two')
  await ada.press('Decline')
  await capture(ada, 'calls-card')
  await ada.press('Join: Video call')
  await ada.press('Mute')
  await ada.press('Turn camera off')
  await capture(mara, 'calls-three')
  await mara.press('Notes')
  await capture(mara, 'calls-notes')
  await ada.press('Back')
  await ada.press('Back')
  await ada.openTab('Home')
  await capture(ada, 'calls-bar')
  await jon.page.context().setOffline(true)
  await expect(jon.findText('Reconnecting…')).toBeVisible()
  await capture(jon, 'calls-reconnecting')
  for (const app of [jon, ada, mara]) await app.press('Leave call')
  await mara.press('Back')
  await mara.page.route('**/calls', (route) => route.fulfill({ status: 500 }))
  await mara.press('Start audio call')
  await expect(mara.find('button', 'Retry')).toBeVisible()
  await capture(mara, 'calls-failed')
})

defineTour('calls of the demo workspace', async ({ open, capture }) => {
  const app = await open({ role: 'owner' })
  await capture(app, 'calls-home')
  await app.openTab('Calendar')
  await app.press(/Weekly launch check-in/)
  await capture(app, 'calls-event')
  await app.press('Edit event')
  await capture(app, 'calls-event-form')
  await app.press('Back')
  await app.press('Back')
  await openChannel(app, 'Spring retail launch')
  await capture(app, 'calls-history')
})

/** Joins over a bare socket, with no media. */
function joinWithSocket([serverUrl, token, callId]: string[]): void {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws`)
  socket.onopen = () => {
    socket.send(JSON.stringify({ type: 'auth', token }))
    socket.send(JSON.stringify({ type: 'call.join', data: { callId, isMuted: true } }))
  }
}

defineTour('a large call on a small phone', async ({ open, capture }) => {
  const names = ['Mara Keller', LONG_NAME, ...NAMES, ...NAMES.slice(0, 5)]
  const { owner, members, channel } = await createCallGroup(names, LONG_TITLE)
  const app = await open({ actor: owner, viewport: { width: 320, height: 568 } })
  await observeMedia(app, 'video')
  await openChannel(app, LONG_TITLE)
  const call = await members[0].send('POST', `/channels/${channel.id}/calls`, { mode: 'video' })
  const join = ({ token }: Actor) =>
    app.page.evaluate(joinWithSocket, [serverUrls[0], token, call.id])
  for (const member of members) await join(member)
  await capture(app, 'calls-small-incoming')
  await app.press('Answer')
  await expect(app.findText('Page 1 of 2')).toBeVisible()
  await capture(app, 'calls-small-nine')
  await app.press('Next page')
  await capture(app, 'calls-small-page')
  await app.press('Back')
  await capture(app, 'calls-small-bar')
})
