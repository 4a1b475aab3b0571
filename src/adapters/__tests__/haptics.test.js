import { notificationAsync } from 'expo-haptics'
import { haptics } from '../haptics.js'

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }))

test.each([['signalSuccess', 'success'], ['signalError', 'error']])('%s plays the %s feedback', (methodName, feedbackType) => {
  haptics[methodName]()

  expect(notificationAsync).toHaveBeenLastCalledWith(feedbackType)
})
