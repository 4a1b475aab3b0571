/** A NotificationsAdapter that only records its schedule, with Android's cap. */
export function createFakeNotifications ({ hasPermission = true } = {}) {
  let schedule = []
  return {
    maxScheduledCount: 50,
    hasPermission: async () => hasPermission,
    replaceSchedule: async (notifications) => { schedule = notifications },
    cancelAll: async () => { schedule = [] },
    /** Acts as a user who allows notifications there. */
    openSettings: async () => { hasPermission = true },
    getSchedule: () => schedule
  }
}
