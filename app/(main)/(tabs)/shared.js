import Shared from '../../../src/screens/Shared/index.js'

export default Shared
