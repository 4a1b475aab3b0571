import { DARK_AVATAR_TINTS, DARK_COLORS, LIGHT_AVATAR_TINTS, LIGHT_COLORS } from './colors.js'
import { DARK_LANDSCAPE, LIGHT_LANDSCAPE } from './illustration.js'
import { FONTS, TYPOGRAPHY } from './typography.js'

const SHARED_TOKENS = {
  fonts: FONTS,
  typography: TYPOGRAPHY,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 },
  radii: { thumbnail: 14, field: 14, card: 20, sheet: 28, round: 999 },
  /** `tabScreenInset` is the bottom padding that lets a tab's list scroll clear of the floating buttons. */
  sizes: { touchTarget: 44, control: 52, header: 60, tabScreenInset: 88 },
  motion: { spring: { duration: 250, dampingRatio: 0.9 } }
}

/** @typedef {typeof LIGHT_THEME} Theme */
export const LIGHT_THEME = {
  ...SHARED_TOKENS,
  isDark: false,
  colors: LIGHT_COLORS,
  avatarTints: LIGHT_AVATAR_TINTS,
  landscape: LIGHT_LANDSCAPE,
  shadows: {
    card: '0 1px 4px rgba(74, 50, 34, 0.06)',
    floating: '0 6px 16px rgba(74, 50, 34, 0.18)',
    accent: '0 6px 14px rgba(191, 66, 38, 0.3)'
  }
}

export const DARK_THEME = {
  ...SHARED_TOKENS,
  isDark: true,
  colors: DARK_COLORS,
  avatarTints: DARK_AVATAR_TINTS,
  landscape: DARK_LANDSCAPE,
  shadows: {
    card: '0 1px 4px rgba(0, 0, 0, 0.2)',
    floating: '0 6px 16px rgba(0, 0, 0, 0.45)',
    accent: '0 6px 14px rgba(191, 66, 38, 0.3)'
  }
}
