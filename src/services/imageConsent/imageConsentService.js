import { KinleafError } from '../../domain/errors.js'
import { withOpenFile } from '../media/fileStore.js'

const SETTING_NAME = 'hasImageConsent'

/** The user's permission to send decrypted pictures to the server, which finds faces and reads charts. */
export function createImageConsentService ({ adapters: { files, images }, settings }) {
  const hasConsent = () => settings.getSetting(SETTING_NAME, false)

  return {
    hasConsent,
    setConsent: (isGiven) => settings.setSetting(SETTING_NAME, isGiven),

    /**
     * Returns the picture at `uri` as an upright JPEG without metadata, for `postImage`.
     * Every picture that is sent comes from here, and without consent it rejects with `consent_required`.
     * @param {{ maxSide: number } & import('../media/mediaDrafts.js').ImageEdits} options
     * @returns {Promise<Uint8Array>}
     */
    async createUploadBytes (uri, options) {
      const jpeg = await images.createJpeg(uri, options)
      try {
        const bytes = await withOpenFile(files.openReader(jpeg.uri), (reader) => reader.read(reader.byteCount))
        // Checked last, so that a withdrawal during the conversion still counts.
        if (!await hasConsent()) throw new KinleafError('consent_required', `setting ${SETTING_NAME} is not true`)
        return bytes
      } finally {
        await files.removeFile(jpeg.uri)
      }
    }
  }
}
