/** Settings that follow the user to each device. Each is its own vault record, so two devices can change different ones. */
export function createSettingStore ({ records, deriveId }) {
  /** Returns the edit that sets `name`, to commit together with others. */
  async function createSettingEdit (name, value) {
    return { entity: 'setting', id: await deriveId('setting', name), fields: { name, value } }
  }

  return {
    createSettingEdit,

    async getSetting (name, defaultValue = null) {
      const [setting] = await records.list('setting', { parentIds: [name] })
      return setting?.value ?? defaultValue
    },

    /** A `value` of null restores the default. */
    setSetting: async (name, value) => records.commit([await createSettingEdit(name, value)])
  }
}
