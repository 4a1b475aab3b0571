import { appendValue } from '../multimap.js'
import { CARD_WIDTH, PARTNER_GAP } from './dimensions.js'
import { createDisjointSets } from './disjointSets.js'

const HALF_PARTNER_PITCH = (CARD_WIDTH + PARTNER_GAP) / 2

export function updateOffsets (block) {
  const { members } = block
  block.width = members[0].personId === null ? 0 : members.length * (CARD_WIDTH + PARTNER_GAP) - PARTNER_GAP
  members.forEach((member, index) => { member.offset = (2 * index + 1 - members.length) * HALF_PARTNER_PITCH })
}

/** Orders each block's members as chains of couples. A card has two sides, so couples with the fewest other partners choose first. */
export function arrangePartners (blocks, couples) {
  const getPartnerCount = ([vertex, partner]) => Math.max(vertex.partners.length, partner.partners.length)
  const neighborsByVertex = new Map()
  const getNeighbors = (vertex) => neighborsByVertex.get(vertex) ?? []
  const chains = createDisjointSets()
  for (const [vertex, partner] of couples.filter((couple) => couple[0].block.members.length > 2).sort((couple, otherCouple) => getPartnerCount(couple) - getPartnerCount(otherCouple))) {
    const canBeAdjacent = vertex.block === partner.block && getNeighbors(vertex).length < 2 && getNeighbors(partner).length < 2
    if (!canBeAdjacent || !chains.mergeSets(vertex, partner)) continue
    appendValue(neighborsByVertex, vertex, partner)
    appendValue(neighborsByVertex, partner, vertex)
  }

  for (const block of blocks.filter(({ members }) => members.length > 2)) {
    const orderedMembers = new Set()
    for (const chainEnd of block.members.filter((member) => getNeighbors(member).length < 2)) {
      for (let member = chainEnd; member; member = getNeighbors(member).find((neighbor) => !orderedMembers.has(neighbor))) orderedMembers.add(member)
    }
    block.members = [...orderedMembers]
  }
  blocks.forEach(updateOffsets)
}
