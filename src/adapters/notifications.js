import notifee, { AlarmType, AndroidNotificationSetting, AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native'
import { Linking, Platform } from 'react-native'

const CHANNEL = { id: 'reminders', name: 'On This Day and reminders' }
/** Notifee throws for a timestamp that has passed by the time it is called. */
const MIN_LEAD_MS = 1000

/** Android reads a notification's text as HTML. */
const formatText = (text) => Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text

/** @returns {import('../services/reminders/notificationScheduler.js').NotificationsAdapter} */
export function createNotifications () {
  return {
    maxScheduledCount: Platform.OS === 'android' ? 50 : 64,
    hasPermission: async () => (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    cancelAll: () => notifee.cancelAllNotifications(),
    openSettings: () => Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    async replaceSchedule (notifications) {
      await notifee.cancelTriggerNotifications()
      if (notifications.length === 0) return
      await notifee.createChannel(CHANNEL)
      // Android 14 denies exact alarms by default, and Notifee then drops them without an error.
      const allowsExactAlarms = (await notifee.getNotificationSettings()).android.alarm === AndroidNotificationSetting.ENABLED
      const alarmManager = { type: allowsExactAlarms ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE }
      for (const { id, timestamp, title, body, href } of notifications) {
        await notifee.createTriggerNotification(
          { id, title, body: formatText(body), data: { href }, android: { channelId: CHANNEL.id, pressAction: { id: 'default' } } },
          { type: TriggerType.TIMESTAMP, timestamp: Math.max(timestamp, Date.now() + MIN_LEAD_MS), alarmManager }
        )
      }
    }
  }
}

/**
 * There is no push vendor: every message is a local notification. Create it at start-up, before the first event arrives.
 * @returns {import('../services/reminders/notificationScheduler.js').PushService}
 */
export function createPushService () {
  const listeners = new Set()
  // A cold-start tap can arrive both as an event and as the initial notification.
  const openedIds = new Set()
  let pendingMessage = null

  function deliverPendingMessage () {
    if (!pendingMessage || listeners.size === 0) return
    for (const listener of listeners) listener(pendingMessage)
    pendingMessage = null
  }

  function handleOpen (notification) {
    if (!notification?.data?.href || openedIds.has(notification.id)) return
    openedIds.add(notification.id)
    pendingMessage = { href: notification.data.href }
    deliverPendingMessage()
  }

  async function handleEvent ({ type, detail }) {
    if (type === EventType.PRESS) handleOpen(detail.notification)
  }

  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(handleEvent)

  return {
    register: async () => { await notifee.requestPermission() },

    onMessage (listener) {
      listeners.add(listener)
      deliverPendingMessage()
      notifee.getInitialNotification().then((initial) => handleOpen(initial?.notification))
      return () => { listeners.delete(listener) }
    }
  }
}
