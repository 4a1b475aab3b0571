import SignIn from '../../src/screens/SignIn/index.js'

export default SignIn
