import '@expo/metro-runtime'
import { registerApp } from '../src/registerApp.js'
import { createBrowserAdapters } from './adapters/browserAdapters.js'

// The end-to-end tests share one export, and each passes the address of its own server.
const apiUrl = globalThis.kinleafPreview?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL

registerApp(createBrowserAdapters({ apiUrl }))
