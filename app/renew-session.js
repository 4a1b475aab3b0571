import RenewSession from '../src/screens/RenewSession/index.js'

export default RenewSession
