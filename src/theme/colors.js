/** The same in both themes, because a photo does not change with the theme. */
const PHOTO_COLORS = {
  onPhoto: '#FFFFFF',
  photoScrim: '#14101E',
  photoControl: 'rgba(20, 16, 30, 0.55)',
  photoBackground: '#000000'
}

export const LIGHT_COLORS = {
  background: '#FBF8F4',
  surface: '#FFFFFF',
  surfaceMuted: '#F3EDE6',
  surfaceRaised: '#FFFFFF',
  textPrimary: '#2A2320',
  textSecondary: '#6B5F58',
  border: '#EAE2D9',
  connector: '#C9BBAE',
  primary: '#BF4226',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FCECE5',
  secondary: '#1D6B5F',
  secondaryContainer: '#E3F1ED',
  warning: '#8A5A00',
  warningContainer: '#FDF1D6',
  error: '#B3202F',
  errorContainer: '#FCE8E9',
  highlight: '#FFE3A3',
  backdrop: 'rgba(30, 22, 18, 0.5)',
  transparent: 'transparent',
  ...PHOTO_COLORS
}

export const DARK_COLORS = {
  background: '#161311',
  surface: '#221E1B',
  surfaceMuted: '#2E2925',
  surfaceRaised: '#453E38',
  textPrimary: '#F6F0EA',
  textSecondary: '#B5A9A1',
  border: '#38322D',
  connector: '#5E544C',
  primary: '#F58A66',
  onPrimary: '#1B100B',
  primaryContainer: '#3A241C',
  secondary: '#6FD3C0',
  secondaryContainer: '#17302B',
  warning: '#F2C063',
  warningContainer: '#352A12',
  error: '#FF8791',
  errorContainer: '#3D1D20',
  highlight: '#5C4514',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  transparent: 'transparent',
  ...PHOTO_COLORS
}

export const LIGHT_AVATAR_TINTS = [
  { background: '#F8D5C7', text: '#8F2F18' },
  { background: '#CFE3DC', text: '#17564C' },
  { background: '#F9E3AE', text: '#6E4800' },
  { background: '#D0DCEF', text: '#2C4675' },
  { background: '#E0D4EC', text: '#573A78' },
  { background: '#D6E7C5', text: '#3A5A1E' },
  { background: '#E9DCC8', text: '#624622' }
]

export const DARK_AVATAR_TINTS = [
  { background: '#4D2B20', text: '#F8BFA9' },
  { background: '#1E3E37', text: '#A2E0D3' },
  { background: '#473714', text: '#F5D48E' },
  { background: '#26344E', text: '#BBCFF2' },
  { background: '#3A2C4C', text: '#D7C2EE' },
  { background: '#2D3D20', text: '#C2DFA6' },
  { background: '#413425', text: '#E5CFAE' }
]
