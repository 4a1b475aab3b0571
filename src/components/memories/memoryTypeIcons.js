/** The filled Ionicons glyph of each memory type. Each also has an `-outline` form. */
export const MEMORY_TYPE_ICONS = { moment: 'sparkles', meal: 'restaurant', meeting: 'cafe', event: 'ribbon', photo: 'image' }
