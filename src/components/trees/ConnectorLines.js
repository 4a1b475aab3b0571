import { Path } from 'react-native-svg'
import { formatConnectorPath } from '../../domain/trees/connectorPath.js'

/** Draws connectors inside an Svg, as one solid and one dashed path. */
export function ConnectorLines ({ connectors, color, strokeWidth }) {
  return [false, true].map((isDashed) => {
    const pathData = formatConnectorPath(connectors.filter((connector) => connector.isDashed === isDashed))
    const dashPattern = isDashed ? [3 * strokeWidth, 2.5 * strokeWidth] : undefined
    return pathData !== '' && <Path key={String(isDashed)} d={pathData} fill='none' stroke={color} strokeWidth={strokeWidth} strokeDasharray={dashPattern} />
  })
}
