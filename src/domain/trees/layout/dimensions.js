// In canvas units, which are points at a zoom of 1.
export const CARD_WIDTH = 104
export const CARD_HEIGHT = 116
export const PARTNER_GAP = 20
export const BLOCK_GAP = 24
export const COMPONENT_GAP = 96
export const ROW_GAP = 64
export const ROW_PITCH = CARD_HEIGHT + ROW_GAP
/** A couple's line joins their portraits, which are this far above the centre of the cards. */
export const PARTNER_LINE_OFFSET = 8
