import PostEditor from '../../src/screens/PostEditor/index.js'

export default PostEditor
