/* global jest */
// Replaces the native side of the UI libraries in the ios and android Jest projects.
import 'react-native-gesture-handler/jestSetup'
import { configure } from '@testing-library/react-native'
import { Platform } from 'react-native'
import packageJson from '../../package.json'

jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'))
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('@gorhom/bottom-sheet', () => require('./fakeBottomSheet.js'))

// FlashList renders no rows until it has measured itself. Its own jestSetup.js names an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 })
}))

// The preset reports version 1000.0.0, for which the drawer falls back to the deprecated InteractionManager.
const [major, minor, patch] = packageJson.dependencies['react-native'].split('.').map(Number)
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch })

configure({ asyncUtilTimeout: 15_000 })
