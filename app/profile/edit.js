import ProfileEditor from '../../src/screens/ProfileEditor/index.js'

export default ProfileEditor
