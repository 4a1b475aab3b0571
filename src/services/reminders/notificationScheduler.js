import { dequal } from 'dequal'
import pLimit from 'p-limit'
import { getLocalDate } from '../../domain/dates/calendarDate.js'
import { getItemTitle } from '../../domain/digest/digestText.js'
import { formatDigestBody, planNotifications } from '../../domain/digest/planNotifications.js'
import { getMemoryTitle } from '../../domain/memoryText.js'
import { createObservable } from '../../domain/observable.js'
import { readDeviceState, writeDeviceState } from '../../storage/deviceState.js'
import { selectMemoryReminders } from '../../storage/reminders.js'

/**
 * @typedef {{ id: string, timestamp: number, title: string, body: string, href: string }} LocalNotification
 *
 * @typedef {object} NotificationsAdapter
 * @property {number} maxScheduledCount
 * @property {() => Promise<boolean>} hasPermission
 * @property {(notifications: LocalNotification[]) => Promise<void>} replaceSchedule
 * @property {() => Promise<void>} cancelAll Also removes those already shown.
 * @property {() => Promise<void>} openSettings
 *
 * @typedef {object} PushService
 * @property {() => Promise<void>} register Asks for permission to notify.
 * @property {(listener: (message: { href: string }) => void) => () => void} onMessage Reports each notification that the user opens, once.
 */

const PLAN_TOPICS = ['person', 'relation', 'memory', 'reminder', 'setting']
const DEBOUNCE_MS = 500
const CLOCK_CHECK_INTERVAL_MS = 60_000
const HAS_ASKED_STATE_NAME = 'hasAskedForNotifications'
/** Today's notification may be past, and 28 February can take two rows. */
const SPARE_DAY_COUNT = 2

const getClockKey = () => `${getLocalDate()} ${new Date().getTimezoneOffset()}`

/** Keeps the phone's scheduled notifications equal to the plan. Its `status` is `ready`, `denied` or `failed`. */
export function createNotificationScheduler ({ adapters: { notifications, push }, database, records, reminders, digest, memories }) {
  const { getState, subscribe, updateState } = createObservable({ status: 'ready' })
  const enqueue = pLimit(1)
  let scheduledPlan, debounceTimer, clockTimer, unsubscribe
  let isStarted = false

  async function getText ({ day, memoryId }, showsNames) {
    if (memoryId) {
      const memory = showsNames && await memories.getMemory(memoryId)
      return { title: 'Reminder', body: memory ? getMemoryTitle(memory) : 'You asked to be reminded of a memory' }
    }
    const items = showsNames ? (await digest.getDay(day.date, { occasionLimit: 2, memoryLimit: 1 })).items : []
    return { title: 'On this day', body: formatDigestBody(day, items.filter(({ kind }) => kind !== 'reminder').map(getItemTitle)) }
  }

  /** @returns {Promise<LocalNotification[]>} */
  async function createPlan (now = Date.now()) {
    const today = getLocalDate(new Date(now))
    const maxCount = notifications.maxScheduledCount
    const { reminderTime, showsNamesInNotifications } = await reminders.getPreferences()
    const days = await digest.listDayCounts(today, { limit: maxCount + SPARE_DAY_COUNT })
    const entries = planNotifications({ days, reminders: await selectMemoryReminders(database, { fromDate: today }), reminderTime, now, maxCount })
    return Promise.all(entries.map(async ({ id, timestamp, href, ...source }) => ({ id, timestamp, href, ...await getText(source, showsNamesInNotifications) })))
  }

  /** Android cannot tell "not asked yet" from "denied", so the device remembers that it asked. */
  async function requestPermissionOnce () {
    if (await readDeviceState(database, HAS_ASKED_STATE_NAME)) return
    await push.register()
    await writeDeviceState(database, HAS_ASKED_STATE_NAME, true)
  }

  async function applyPlan () {
    const plan = await createPlan()
    if (plan.length > 0) await requestPermissionOnce()
    const hasPermission = await notifications.hasPermission()
    const allowedPlan = hasPermission ? plan : []
    if (!dequal(allowedPlan, scheduledPlan)) await notifications.replaceSchedule(allowedPlan)
    scheduledPlan = allowedPlan
    updateState({ status: hasPermission || plan.length === 0 ? 'ready' : 'denied' })
  }

  function reportFailure () {
    scheduledPlan = undefined
    updateState({ status: 'failed' })
  }

  /** Plans now. It never rejects: a failure becomes the status. */
  const updateSchedule = () => enqueue(() => applyPlan().catch(reportFailure))

  function requestUpdate () {
    clearTimeout(debounceTimer)
    debounceTimer = setTimeout(updateSchedule, DEBOUNCE_MS)
  }

  return {
    getState,
    subscribe,
    createPlan,
    updateSchedule,

    /** Schedules everything again, since permissions can change while the app is in the background. */
    handleForeground () {
      scheduledPlan = undefined
      if (isStarted) requestUpdate()
    },

    /** A suspended app runs no timers, so an update that is waiting runs now. */
    handleBackground () {
      if (!isStarted) return
      clearTimeout(debounceTimer)
      updateSchedule()
    },

    start () {
      isStarted = true
      unsubscribe = records.subscribe(({ topics }) => {
        if (topics.some((topic) => PLAN_TOPICS.includes(topic))) requestUpdate()
      })
      let clockKey = getClockKey()
      clockTimer = setInterval(() => {
        if (clockKey !== getClockKey()) requestUpdate()
        clockKey = getClockKey()
      }, CLOCK_CHECK_INTERVAL_MS)
      requestUpdate()
    },

    async stop () {
      isStarted = false
      clearTimeout(debounceTimer)
      clearInterval(clockTimer)
      unsubscribe?.()
      await enqueue(() => { scheduledPlan = undefined })
    }
  }
}
