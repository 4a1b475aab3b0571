import Collections from '../../src/screens/Collections/index.js'

export default Collections
