import { QueryObserver } from '@tanstack/react-query'
import { api } from '../../lib/api'
import { getTimeZone } from '../../lib/dates'
import type { Outbox } from '../../lib/outbox'
import { queryClient } from '../../lib/query'
import { type ServerFrame, subscribeToFrames } from '../../lib/realtime'
import type { Services } from '../../services/types'
import type { Session } from '../../stores/session'
import { collectUnseenNotifications, omitDeclinedReminders, selectAlerts } from './collection'
import { openNotification, usePendingLinkStore } from './notification-opener'
import { Notifier } from './notifier'
import { createPermissionQuery, requestPermission } from './permission'
import { refetchCachedActivity, refreshActivity, refreshReminders, remindersQuery } from './queries'

type Account = { session: Session; services: Services; outbox: Outbox }

/** Changes to these can add, move or remove a reminder, or the source of a notification. */
const SOURCE_ENTITIES = ['event', 'project', 'workspace']

/** Each step is repeated at the next connection, and Activity lists what was missed. */
const ignoreFailure = () => undefined

/** Keeps the system's schedule in step with the server's list, the outbox and the permission. */
function watchReminders(notifier: Notifier, { services, outbox }: Account): (() => void)[] {
  const reminders = new QueryObserver(queryClient, remindersQuery)
  const permission = new QueryObserver(queryClient, createPermissionQuery(services.notifications))
  let lastSignature = ''

  function scheduleReminders() {
    const { data, dataUpdatedAt } = reminders.getCurrentResult()
    if (!data) return
    const expected = omitDeclinedReminders(data.items, outbox.items)
    const signature = [
      dataUpdatedAt,
      permission.getCurrentResult().data,
      ...expected.map(({ key }) => key),
    ].join()
    if (signature === lastSignature) return
    lastSignature = signature
    notifier.scheduleReminders(expected, dataUpdatedAt).catch(ignoreFailure)
  }

  return [
    reminders.subscribe(scheduleReminders),
    permission.subscribe(scheduleReminders),
    outbox.store.subscribe(scheduleReminders),
  ]
}

/** Registers the device, shows alerts, schedules reminders and receives taps for one account. */
export function startNotifications(account: Account): () => void {
  const { session, services } = account
  const service = services.notifications
  const notifier = new Notifier(service, session)
  let registeredTimeZone: string | undefined

  async function registerDevice() {
    const timeZone = getTimeZone()
    if (timeZone === registeredTimeZone) return
    const token = await service.getDeviceToken()
    if (!notifier.isSignedIn) return
    await api.put('/account/device-token', {
      body: { token, platform: service.platform, timeZone },
    })
    registeredTimeZone = timeZone
  }

  function handleFrame(frame: ServerFrame) {
    if (frame.type === 'ready') {
      registerDevice().catch(ignoreFailure)
      collectUnseenNotifications(notifier).catch(ignoreFailure)
    }
    if (frame.type === 'ready' || frame.type === 'access.changed') refetchCachedActivity()
    // Someone who writes a message expects to hear of the answer.
    if (frame.type === 'message.new' && frame.data.authorId === session.userId) {
      requestPermission(service).catch(ignoreFailure)
    }
    if (frame.type === 'notification.new') {
      notifier.showAlerts([frame.data], selectAlerts).catch(ignoreFailure)
    }
    const hasSourceChanged =
      frame.type === 'access.changed' ||
      (frame.type === 'entity.changed' && SOURCE_ENTITIES.includes(frame.data.entity))
    if (hasSourceChanged) refreshReminders()
    if (
      hasSourceChanged ||
      frame.type.startsWith('notification.') ||
      frame.type === 'message.delete'
    )
      refreshActivity()
  }

  const unsubscribers = [
    ...watchReminders(notifier, account),
    subscribeToFrames(handleFrame),
    service.subscribeToTaps((link) => openNotification(session.userId, link)),
  ]

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe()
    if (notifier.isSignedIn) return
    usePendingLinkStore.setState({ link: null })
    notifier.cancelAll().catch(ignoreFailure)
  }
}
