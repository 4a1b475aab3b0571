import Challenge from '../../src/screens/Challenge/index.js'

export default Challenge
