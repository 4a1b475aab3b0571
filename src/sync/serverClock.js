import { readDeviceState, writeDeviceState } from '../storage/deviceState.js'

const OFFSET_TOLERANCE_MS = 2000

/** Corrects the device's clock by the server's, so that a wrong clock does not win or lose every conflict. */
export async function createServerClock (database) {
  let offsetMs = await readDeviceState(database, 'clockOffsetMs') ?? 0

  return {
    getCurrentTime: () => Date.now() + offsetMs,

    async setServerTime (serverTime) {
      const measuredOffsetMs = serverTime - Date.now()
      if (Math.abs(measuredOffsetMs - offsetMs) < OFFSET_TOLERANCE_MS) return
      offsetMs = measuredOffsetMs
      await writeDeviceState(database, 'clockOffsetMs', offsetMs)
    }
  }
}
