import Devices from '../../src/screens/Devices/index.js'

export default Devices
