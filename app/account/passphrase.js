import ChangePassphrase from '../../src/screens/ChangePassphrase/index.js'

export default ChangePassphrase
