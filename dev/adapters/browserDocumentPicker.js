import { registerBlob } from './browserFiles.js'
import { chooseFiles } from './browserMediaPicker.js'

export const browserDocumentPicker = {
  async pickDocument () {
    const [file] = await chooseFiles({ accept: '', multiple: false })
    return file ? { uri: registerBlob(file), name: file.name } : null
  }
}
