import Welcome from '../../src/screens/Welcome/index.js'

export default Welcome
