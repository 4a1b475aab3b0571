import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useDeferredValue } from 'react'
import { useWatch } from 'react-hook-form'
import { ProgressBar } from '../ui/index.js'

const LEVELS_BY_SCORE = [
  { detail: 'Very weak', color: 'error', progress: 0.1 },
  { detail: 'Weak', color: 'error', progress: 0.3 },
  { detail: 'Almost there', color: 'warning', progress: 0.55 },
  { detail: 'Good', color: 'secondary', progress: 0.8 },
  { detail: 'Strong', color: 'secondary', progress: 1 }
]

/** Rates the `passphrase` field of `control` as it is typed. */
export function StrengthMeter ({ control, getScore }) {
  const passphrase = useDeferredValue(useWatch({ control, name: 'passphrase' }))
  const { data: score } = useQuery({
    queryKey: ['passphraseScore', passphrase],
    queryFn: () => getScore(passphrase),
    placeholderData: keepPreviousData,
    // The key holds the passphrase, which must not outlive the screen.
    gcTime: 0
  })
  const level = passphrase ? LEVELS_BY_SCORE[score] : undefined
  return <ProgressBar label='Strength' progress={0} {...level} />
}
