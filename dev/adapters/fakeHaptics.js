/** A stand-in for a device without a vibration motor. */
export function createFakeHaptics () {
  return { signalSelection () {}, signalSuccess () {}, signalError () {} }
}
