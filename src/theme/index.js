import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'
import { LIGHT_THEME } from './themes.js'

export const ThemeContext = createContext(LIGHT_THEME)

const stylesByFactory = new WeakMap()

/** @returns {import('./themes.js').Theme} */
export const useTheme = () => useContext(ThemeContext)

function getStyles (createStyles, theme) {
  if (!stylesByFactory.has(createStyles)) stylesByFactory.set(createStyles, new Map())
  const stylesByTheme = stylesByFactory.get(createStyles)
  if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)))
  return stylesByTheme.get(theme)
}

/**
 * Returns the style sheet for the current theme, built once and shared by all instances of a component.
 * @template T
 * @param {(theme: import('./themes.js').Theme) => T} createStyles A module-level function.
 * @returns {T}
 */
export const useStyles = (createStyles) => getStyles(createStyles, useTheme())
