import { createFakeNotifications } from './fakeNotifications.js'

const CHECK_INTERVAL_MS = 1000
const BANNER_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 9999; padding: 14px 16px; border: 0; border-radius: 18px; text-align: left;
  white-space: pre-line; font: 15px/20px system-ui; color: #fff; background: #2c2c2e; box-shadow: 0 8px 24px #0006`

function showBanner ({ title, body, href }, push) {
  const banner = Object.assign(document.createElement('button'), { textContent: `${title}\n${body}`, ariaLabel: `Notification: ${title}, ${body}` })
  banner.style.cssText = BANNER_STYLE
  banner.addEventListener('click', () => {
    banner.remove()
    push.emitMessage({ href })
  })
  document.body.append(banner)
}

/** Draws each notification over the page when its time comes. A click on it reaches `push`. */
export function createBrowserNotifications (push) {
  const notifications = createFakeNotifications({ hasPermission: !globalThis.kinleafPreview?.deniedPermissions?.includes('notifications') })
  const shownIds = new Set()
  setInterval(() => {
    for (const notification of notifications.getSchedule().filter(({ id, timestamp }) => timestamp <= Date.now() && !shownIds.has(id))) {
      shownIds.add(notification.id)
      showBanner(notification, push)
    }
  }, CHECK_INTERVAL_MS)
  // End-to-end tests wait for the schedule before they move the clock.
  globalThis.kinleafPreview = { ...globalThis.kinleafPreview, getNotificationSchedule: notifications.getSchedule }
  return notifications
}
