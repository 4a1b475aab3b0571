import { useState } from 'react'
import { FormTextField, IconButton } from '../ui/index.js'

/** A FormTextField whose text is hidden until its eye button is pressed. */
export function PassphraseField (props) {
  const [isVisible, setIsVisible] = useState(false)
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize='none'
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <IconButton
          variant='plain'
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide what you typed' : 'Show what you typed'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  )
}
