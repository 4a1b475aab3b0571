import Home from '../../../src/screens/Home/index.js'

export default Home
