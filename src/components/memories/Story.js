import { useMemo } from 'react'
import Markdown, { MarkdownIt } from 'react-native-markdown-display'
import { useTheme } from '../../theme/index.js'
import { STORY_MATCH_RULES } from '../search/storyMatchRules.js'

// Fetching a remote image would tell its host that the story was read.
const parser = MarkdownIt({ typographer: false }).disable('image')

const isOpenableUrl = (url) => /^(https?|mailto|tel):/i.test(url)

/** Renders the Markdown `body` of a memory. */
export function Story ({ body }) {
  const theme = useTheme()
  const markdownStyles = useMemo(() => createMarkdownStyles(theme), [theme])
  return <Markdown markdownit={parser} rules={STORY_MATCH_RULES} style={markdownStyles} onLinkPress={isOpenableUrl}>{body}</Markdown>
}

function createMarkdownStyles ({ colors, fonts, radii, spacing, typography }) {
  const createHeading = (variant) => ({ ...typography[variant], marginTop: spacing.md, marginBottom: spacing.xs })
  const code = { backgroundColor: colors.surfaceMuted, borderWidth: 0, borderRadius: radii.thumbnail / 2 }
  return {
    body: { ...typography.body, fontSize: 17, lineHeight: 27, color: colors.textPrimary },
    paragraph: { marginTop: 0, marginBottom: spacing.md },
    heading1: createHeading('title'),
    heading2: createHeading('name'),
    heading3: createHeading('heading'),
    heading4: createHeading('bodyStrong'),
    heading5: createHeading('bodyStrong'),
    heading6: createHeading('bodyStrong'),
    strong: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    em: { fontFamily: fonts.italic, fontStyle: 'normal' },
    link: { color: colors.primary },
    blockquote: { backgroundColor: colors.transparent, borderColor: colors.primary, borderLeftWidth: 3, marginLeft: 0, marginBottom: spacing.md, paddingLeft: spacing.lg },
    bullet_list: { marginBottom: spacing.md },
    ordered_list: { marginBottom: spacing.md },
    hr: { backgroundColor: colors.border, marginVertical: spacing.md },
    table: { borderColor: colors.border },
    tr: { borderColor: colors.border },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code
  }
}
