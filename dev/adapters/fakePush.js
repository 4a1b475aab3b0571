/** A PushService whose messages come from `emitMessage`. Like the phone's, it holds a message until the app listens. */
export function createFakePush () {
  const listeners = new Set()
  const pendingMessages = []
  let registrationCount = 0

  return {
    register: async () => { registrationCount++ },
    getRegistrationCount: () => registrationCount,

    onMessage (listener) {
      listeners.add(listener)
      for (const message of pendingMessages.splice(0)) listener(message)
      return () => { listeners.delete(listener) }
    },

    emitMessage (message) {
      if (listeners.size === 0) pendingMessages.push(message)
      for (const listener of listeners) listener(message)
    }
  }
}
