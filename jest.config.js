import androidPreset from 'jest-expo/android/jest-preset.js'
import iosPreset from 'jest-expo/ios/jest-preset.js'

/** Dependencies published as ES modules only, which Jest must transform. */
const ES_MODULE_PACKAGES = ['any-ascii', 'double-metaphone', 'mime', 'p-limit', 'yocto-queue', 'uuid']

const NATIVE_PACKAGES = ['(jest-)?react-native', '@react-native', 'expo', '@expo', '@gorhom', '@shopify', 'standard-navigation']
const UI_TEST_PATTERN = '<rootDir>/src/@(screens|components|hooks|state|theme|adapters)/**/*.test.js'

const getIgnorePatterns = (packageNames) => [`/node_modules/(?!${packageNames.join('|')})`]

const createPhoneProject = (displayName, preset) => ({
  preset: `jest-expo/${displayName}`,
  displayName,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: [UI_TEST_PATTERN],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPhoneTests.js'],
  transform: preset.transform,
  transformIgnorePatterns: getIgnorePatterns([...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES])
})

export default {
  // The first screen test of a run transforms the whole app, which takes minutes on a cold cache.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/dev'],
      testMatch: ['<rootDir>/src/@(services|sync|search|storage|api|crypto|domain)/**/*.test.js', '<rootDir>/dev/**/*.test.js'],
      transformIgnorePatterns: getIgnorePatterns(ES_MODULE_PACKAGES)
    },
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset)
  ]
}
