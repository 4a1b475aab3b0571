import PersonEditor from '../../src/screens/PersonEditor/index.js'

export default PersonEditor
