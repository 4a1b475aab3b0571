import { formatByteCount } from '../../domain/mediaText.js'
import { TIERS } from '../../domain/tiers.js'
import { ProgressBar } from '../ui/index.js'

const WARNING_FRACTION = 0.9

function getMeterColor (usedFraction) {
  if (usedFraction >= 1) return 'error'
  return usedFraction >= WARNING_FRACTION ? 'warning' : 'secondary'
}

/** @param {{ user: import('../../api/schema.d.ts').User, label?: string }} props */
export function StorageMeter ({ user: { tier, storageUsedBytes }, label = 'Storage', style }) {
  const { storageLimitBytes } = TIERS[tier]
  const usedFraction = storageUsedBytes / storageLimitBytes
  const detail = `${formatByteCount(storageUsedBytes)} of ${formatByteCount(storageLimitBytes)} used`
  return <ProgressBar label={label} detail={detail} progress={usedFraction} color={getMeterColor(usedFraction)} style={style} />
}
