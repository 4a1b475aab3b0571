import { screen } from '@testing-library/react-native'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

test('groups memories by year, with the undated last', async () => {
  const device = await createSignedInDevice()
  for (const date of [null, '1988-05-04', '2019-03-12']) await device.library.memories.saveMemory({ title: 'Picnic', date })

  await renderScreen('/memories', device)

  expect((await screen.findAllByText(/^(2019|1988|Undated)$/)).map((element) => element.props.children)).toEqual(['2019', '1988', 'Undated'])
})
