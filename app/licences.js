import Licences from '../src/screens/Licences/index.js'

export default Licences
