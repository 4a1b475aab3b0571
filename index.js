import { createDeviceAdapters } from './src/adapters/index.js'
import { registerApp } from './src/registerApp.js'

registerApp(createDeviceAdapters())
