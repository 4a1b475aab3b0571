import { act } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { renderScreen } from '../../../../dev/testing/renderScreen.js'

test('syncs when the app returns to the foreground', async () => {
  const { library } = await renderScreen('/settings')
  const retrySync = jest.spyOn(library.sync, 'retrySync')

  await act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener('active')
    }
  })

  expect(retrySync).toHaveBeenCalledTimes(1)
})
