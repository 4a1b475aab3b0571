export const MAX_NAME_LENGTH = 200
export const MAX_TEXT_LENGTH = 100_000
export const MAX_QUERY_LENGTH = 200
export const MAX_GEDCOM_BYTE_COUNT = 50e6
export const MAX_GEDCOM_PERSON_COUNT = 50_000
