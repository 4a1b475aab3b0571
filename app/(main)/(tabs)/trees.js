import Trees from '../../../src/screens/Trees/index.js'

export default Trees
