import Settings from '../../src/screens/Settings/index.js'

export default Settings
