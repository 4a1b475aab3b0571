import CreatePassphrase from '../../src/screens/CreatePassphrase/index.js'

export default CreatePassphrase
