import Unlock from '../../src/screens/Unlock/index.js'

export default Unlock
