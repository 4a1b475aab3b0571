/** Returns the text of a GEDCOM file whose records are `lines`. */
export function createGedcomText (lines, { charset = 'UTF-8' } = {}) {
  return ['0 HEAD', '1 GEDC', '2 VERS 5.5.1', `1 CHAR ${charset}`, ...lines, '0 TRLR', ''].join('\n')
}

/** An invented family: a father and son of one name, the mother, and an adopted daughter with an unusable birth date. */
export const FAMILY_LINES = [
  '0 @I1@ INDI', '1 NAME Anders /Ek/', '1 SEX M', '1 BIRT', '2 DATE ABT 1890', '2 PLAC Falun', '1 DEAT', '2 DATE 3 MAY 1961', '1 NOTE Kept bees.',
  '0 @I2@ INDI', '1 NAME Signe /Ek/', '1 NAME Signe /Dahl/', '2 TYPE birth', '1 SEX F', '1 BIRT', '2 DATE 14 FEB 1895', '1 DEAT Y',
  '0 @I3@ INDI', '1 NAME Anders /Ek/', '2 NICK Lillen', '1 SEX M', '1 BIRT', '2 DATE 1921',
  '0 @I4@ INDI', '1 NAME Britta /Ek/', '1 SEX F', '1 BIRT', '2 DATE (after the war)', '1 FAMC @F1@', '2 PEDI adopted',
  '0 @F1@ FAM', '1 HUSB @I1@', '1 WIFE @I2@', '1 CHIL @I3@', '1 CHIL @I4@', '1 MARR', '2 DATE 21 JUN 1919'
]
