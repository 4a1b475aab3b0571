import Play from '../../src/screens/Play/index.js'

export default Play
