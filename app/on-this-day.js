import OnThisDay from '../src/screens/OnThisDay/index.js'

export default OnThisDay
