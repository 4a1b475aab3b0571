import FaceReview from '../../src/screens/FaceReview/index.js'

export default FaceReview
