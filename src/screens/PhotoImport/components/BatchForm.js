import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { z } from 'zod'
import { FormDateField, parseDateField } from '../../../components/FormDateField.js'
import { ActionBar } from '../../../components/faces/ActionBar.js'
import { TileGrid } from '../../../components/faces/TileGrid.js'
import { SectionHeader, formatCount } from '../../../components/ui/index.js'
import { optionalDateSchema } from '../../../domain/entities/fieldSchemas.js'
import { useStyles } from '../../../theme/index.js'
import { PickedPhoto } from './PickedPhoto.js'

const resolver = zodResolver(z.object({ date: z.string().transform(parseDateField).pipe(optionalDateSchema) }))

const rotatePhoto = (photo) => ({ ...photo, rotation: (photo.rotation + 90) % 360 })

/** The picked photos and their shared date. `onSubmit` receives `{ date }`. */
export function BatchForm ({ photos, onChangePhotos, onSubmit }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { date: '' } })
  return (
    <>
      <View style={styles.fields}>
        <FormDateField control={control} name='date' label='When were they taken? (optional)' placeholder='about 1955' />
        <SectionHeader title='Tap a scan to turn it' action={{ label: 'Turn all', onPress: () => onChangePhotos(photos.map(rotatePhoto)) }} />
      </View>
      <TileGrid
        items={photos}
        renderTile={(photo, index) => (
          <PickedPhoto photo={photo} number={index + 1} onRotate={() => onChangePhotos(photos.map((other) => other === photo ? rotatePhoto(photo) : other))} />
        )}
      />
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
        <ActionBar buttons={[{ label: `Import ${formatCount(photos.length, 'photo')}`, onPress: handleSubmit(onSubmit) }]} />
      </KeyboardStickyView>
    </>
  )
}

const createStyles = ({ colors, spacing }) => ({
  fields: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  footer: { backgroundColor: colors.background }
})
