/** @typedef {import('read-gedcom').TreeNode} GedcomNode */

export const getChildren = (node, tag) => node?.children.filter((child) => child.tag === tag) ?? []

export const getChild = (node, tag) => node?.children.find((child) => child.tag === tag)

export const getValue = (node) => node?.value?.trim() ?? ''

export const getChildValue = (node, tag) => getValue(getChild(node, tag))

export const isPointer = (value) => /^@[^@#]+@$/.test(value)
