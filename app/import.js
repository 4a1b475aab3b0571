import Import from '../src/screens/Import/index.js'

export default Import
