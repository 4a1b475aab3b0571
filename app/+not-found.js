import NotFound from '../src/screens/NotFound/index.js'

export default NotFound
