import { useIsConnected } from '../../hooks/useChats.js'
import { Banner } from '../ui/index.js'

export function ConnectionBanner ({ style }) {
  return useIsConnected() ? null : <Banner icon='cloud-offline-outline' message='Needs connection' style={style} />
}
