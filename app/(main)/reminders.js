import Reminders from '../../src/screens/Reminders/index.js'

export default Reminders
