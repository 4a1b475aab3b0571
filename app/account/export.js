import Export from '../../src/screens/Export/index.js'

export default Export
