import NewChallenge from '../../src/screens/NewChallenge/index.js'

export default NewChallenge
