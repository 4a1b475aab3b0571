import Plans from '../src/screens/Plans/index.js'

export default Plans
