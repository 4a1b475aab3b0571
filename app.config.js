const PAPER = '#FBF8F4'
const PAPER_DARK = '#161311'
const CORAL = '#BF4226'
const APPLICATION_ID = 'app.kinleaf'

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
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW']
  },
  plugins: [
    'expo-router',
    'expo-font',
    '@react-native-vector-icons/ionicons',
    'react-native-quick-crypto',
    ['expo-sqlite', { useSQLCipher: true, enableFTS: true }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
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
