import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native'
import { createNotifications, createPushService } from '../notifications.js'

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...require('@notifee/react-native/dist/types/Notification'),
  ...require('@notifee/react-native/dist/types/NotificationAndroid'),
  ...require('@notifee/react-native/dist/types/Trigger'),
  default: Object.fromEntries([
    'cancelTriggerNotifications', 'createChannel', 'createTriggerNotification', 'getInitialNotification', 'getNotificationSettings', 'onBackgroundEvent', 'onForegroundEvent'
  ].map((name) => [name, jest.fn()]))
}))

const { default: validateTrigger } = require('@notifee/react-native/dist/validators/validateTrigger')

const TAPPED_NOTIFICATION = { id: 'digest', data: { href: '/on-this-day' } }

beforeEach(() => jest.resetAllMocks())

async function scheduleNotification ({ alarm = AndroidNotificationSetting.ENABLED, timestamp = Date.now() + 60_000 }) {
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm } })
  await createNotifications().replaceSchedule([{ id: 'digest', timestamp, title: 'On this day', body: '1 birthday', href: '/on-this-day' }])
  const [notification, trigger] = notifee.createTriggerNotification.mock.calls[0]
  return { notification, trigger }
}

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE']
])('with exact alarms %s the alarm type is %s', async (settingName, typeName) => {
  const { trigger } = await scheduleNotification({ alarm: AndroidNotificationSetting[settingName] })

  expect(validateTrigger(trigger).alarmManager.type).toBe(AlarmType[typeName])
})

test('moves a timestamp that has just passed into the future', async () => {
  const startTime = Date.now()

  const { trigger } = await scheduleNotification({ timestamp: startTime - 1 })

  expect(trigger.timestamp).toBeGreaterThan(startTime)
})

test('sets the press action that opens the app', async () => {
  expect((await scheduleNotification({})).notification.android.pressAction).toEqual({ id: 'default' })
})

test('reports a cold-start tap once, although it arrives twice', async () => {
  const initialPromise = Promise.resolve({ notification: TAPPED_NOTIFICATION })
  notifee.getInitialNotification.mockReturnValue(initialPromise)
  const push = createPushService()
  const listener = jest.fn()
  await notifee.onBackgroundEvent.mock.calls[0][0]({ type: EventType.PRESS, detail: { notification: TAPPED_NOTIFICATION } })

  push.onMessage(listener)
  await initialPromise

  expect(listener.mock.calls).toEqual([[{ href: '/on-this-day' }]])
})
