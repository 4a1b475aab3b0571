import { Fraunces_600SemiBold as serifFont } from '@expo-google-fonts/fraunces/600SemiBold'
import { Inter_400Regular as regularFont } from '@expo-google-fonts/inter/400Regular'
import { Inter_400Regular_Italic as italicFont } from '@expo-google-fonts/inter/400Regular_Italic'
import { Inter_500Medium as mediumFont } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold as semiboldFont } from '@expo-google-fonts/inter/600SemiBold'
import iconFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'
import { FONTS } from './typography.js'

export const FONT_ASSETS = {
  [FONTS.serif]: serifFont,
  [FONTS.regular]: regularFont,
  [FONTS.italic]: italicFont,
  [FONTS.medium]: mediumFont,
  [FONTS.semibold]: semiboldFont,
  Ionicons: iconFont
}
