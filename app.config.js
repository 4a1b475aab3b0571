const PAPER = '#FBF8F4'
const PAPER_DARK = '#161311'
const CORAL = '#BF4226'
const APPLICATION_ID = 'app.kinleaf'
const CAMERA_PURPOSE = 'Kinleaf uses the camera for the photos and videos you add to your memories.'
const CONTACTS_PURPOSE = 'Kinleaf shows your contacts so that you can choose whose names, photos and birthdays to add.'
const MICROPHONE_PURPOSE = 'Kinleaf uses the microphone to record voices and stories for your memories.'
const PHOTOS_PURPOSE = 'Kinleaf opens only the photos and videos you choose, and encrypts them on this phone.'
const SAVE_PHOTOS_PURPOSE = 'Kinleaf adds a copy to your photos when you ask it to.'

export default {
  name: 'Kinleaf',
  slug: 'kinleaf',
  scheme: 'kinleaf',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', monochromeImage: './assets/adaptive-icon.png', backgroundColor: CORAL },
    // A restored database would be unreadable anyway: its key never leaves the device.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.WRITE_CONTACTS']
  },
  plugins: [
    'expo-router',
    'expo-font',
    '@react-native-vector-icons/ionicons',
    'react-native-quick-crypto',
    ['expo-sqlite', { useSQLCipher: true, enableFTS: true }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-image-picker', { photosPermission: PHOTOS_PURPOSE, cameraPermission: CAMERA_PURPOSE, microphonePermission: MICROPHONE_PURPOSE }],
    ['expo-audio', { microphonePermission: MICROPHONE_PURPOSE, enableBackgroundPlayback: false }],
    ['expo-media-library', { photosPermission: PHOTOS_PURPOSE, savePhotosPermission: SAVE_PHOTOS_PURPOSE, granularPermissions: [] }],
    ['expo-contacts', { contactsPermission: CONTACTS_PURPOSE }],
    ['expo-build-properties', { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } }],
    'expo-video',
    ['expo-splash-screen', {
      image: './assets/splash-icon.png',
      imageWidth: 120,
      backgroundColor: PAPER,
      dark: { image: './assets/splash-icon-dark.png', backgroundColor: PAPER_DARK }
    }]
  ],
  extra: {
    apiUrl: process.env.EXPO_PUBLIC_API_URL
  }
}
