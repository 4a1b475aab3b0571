const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// The preview is its own Expo project, and bundles app/ and src/ from the repository root.
config.watchFolders = [path.dirname(__dirname)]

module.exports = config
