import Privacy from '../src/screens/Privacy/index.js'

export default Privacy
