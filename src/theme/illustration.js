/** The colours of the drawn landscape: a sunset in the light theme, and the same hills at night in the dark one. */
export const LIGHT_LANDSCAPE = {
  skyTop: '#FAD9B4',
  skyBottom: '#EE8F6B',
  sun: '#FFF0D2',
  farHill: '#B8707A',
  middleHill: '#8B5673',
  nearHill: '#55406A',
  trunk: '#3A2B45',
  leaves: ['#BF4226', '#1D6B5F', '#D9663F', '#3E8A72', '#F6C265'],
  frame: '#FFFFFF'
}

export const DARK_LANDSCAPE = {
  skyTop: '#1D1B33',
  skyBottom: '#8A4C58',
  sun: '#F6E4C0',
  farHill: '#5C3C58',
  middleHill: '#43304E',
  nearHill: '#2B233C',
  trunk: '#17121F',
  leaves: ['#D9663F', '#2F7F70', '#F58A66', '#4FA58F', '#F2C063'],
  frame: '#F6F0EA'
}
