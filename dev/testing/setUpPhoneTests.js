/* global jest */
// Replaces the native side of the UI libraries in the ios and android Jest projects.
import 'react-native-gesture-handler/jestSetup'
import { configure } from '@testing-library/react-native'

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

configure({ asyncUtilTimeout: 15_000 })
