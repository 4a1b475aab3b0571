import { useState } from 'react'
import { View } from 'react-native'
import { Button, ListRow, SegmentedControl, Sheet, SwitchRow, TextField } from '../../../components/ui/index.js'
import { MAX_NAME_LENGTH } from '../../../domain/limits.js'
import { useTheme } from '../../../theme/index.js'
import { CoverFields } from './CoverFields.js'
import { ExclusionsSheet } from './ExclusionsSheet.js'

const PAPER_OPTIONS = [{ value: 'a4', label: 'A4' }, { value: 'letter', label: 'US Letter' }]

export function OptionsSheet ({ isOpen, source, options, onChange, onClose }) {
  const { spacing } = useTheme()
  const [isExclusionsOpen, setIsExclusionsOpen] = useState(false)
  const setOption = (name) => (value) => onChange((currentOptions) => ({ ...currentOptions, [name]: value }))
  const excludedCount = options.excludedIds.length
  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title='Book options'>
        <TextField label='Title' defaultValue={options.title} placeholder={source.title} maxLength={MAX_NAME_LENGTH} onChangeText={setOption('title')} />
        <CoverFields source={source} options={options} onStyleChange={setOption('coverStyle')} onPhotoChange={setOption('coverPhoto')} />
        <SegmentedControl label='Paper size' options={PAPER_OPTIONS} value={options.paperSize} onChange={setOption('paperSize')} />
        <View style={{ marginHorizontal: -spacing.gutter }}>
          <SwitchRow icon='image-outline' label='Photos inside' value={options.includesPhotos} onChange={setOption('includesPhotos')} />
          {source.type === 'tree' && <SwitchRow icon='git-network-outline' label='Family chart' value={options.includesChart} onChange={setOption('includesChart')} />}
          <ListRow
            icon='eye-off-outline'
            title={excludedCount > 0 ? `${excludedCount} left out` : 'Leave something out'}
            subtitle='Private notes and contact details are never printed'
            hasChevron
            onPress={() => setIsExclusionsOpen(true)}
          />
        </View>
        <Button label='Update the book' onPress={onClose} />
      </Sheet>
      <ExclusionsSheet isOpen={isExclusionsOpen} source={source} excludedIds={options.excludedIds} onChange={setOption('excludedIds')} onClose={() => setIsExclusionsOpen(false)} />
    </>
  )
}
