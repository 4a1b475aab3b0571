import DeleteAccount from '../../src/screens/DeleteAccount/index.js'

export default DeleteAccount
