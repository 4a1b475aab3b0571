import { useAction, useAdapters, useLibrary, useObservable } from '../../hooks/index.js'
import { Banner } from '../ui/index.js'

/** Says why notifications will not arrive, and is absent while they will. */
export function NotificationBanner ({ style }) {
  const { notifications } = useAdapters()
  const { notificationScheduler } = useLibrary()
  const { status } = useObservable(notificationScheduler)
  const openSettings = useAction(notifications.openSettings)
  if (status === 'ready') return null
  const content = status === 'denied'
    ? { message: 'Notifications are off for Kinleaf, so reminders only show in the app.', action: { label: 'Open Settings', onPress: openSettings.run } }
    : { message: 'Your reminders couldn’t be scheduled.', action: { label: 'Retry', onPress: notificationScheduler.updateSchedule } }
  return <Banner icon='notifications-off-outline' style={style} {...content} />
}
