import { TODAY, openSearchLibrary } from './openSearchLibrary.js'

/** Searches a library of one record, and returns how it matched. */
async function getMatchKind (contents, queryText) {
  const { library } = await openSearchLibrary(contents)
  const [result] = (await library.search.search(queryText, { today: TODAY })).results
  await library.adapters.database.remove()
  if (!result) return 'none'
  return result.isApproximate ? 'approximate' : 'exact'
}

const matchPerson = (fields, queryText) => getMatchKind({ people: [{ id: 'person', name: 'Bo', ...fields }] }, queryText)
const matchMemory = (fields, queryText) => getMatchKind({ memories: [{ id: 'memory', ...fields }] }, queryText)

test.each([
  ['José Núñez', 'jose nunez'], ['Jose Nunez', 'JOSÉ NÚÑEZ'], ['Jose\u0301', 'josé'], ['Rosa', 'ｒｏｓａ'], ['Ｒｏｓａ', 'ros'],
  ['Nguyễn Thị Đào', 'nguyen dao'], ['Þórður', 'thordur'], ['Søren', 'soeren'], ['Søren', 'soren'], ['Åse', 'aase'], ['Sæther', 'saether'],
  ['Strauss', 'strauß'], ['Mueller', 'müller'], ['Müller', 'mueller'], ['Mueller', 'muller'], ['Işık', 'IŞIK'], ['Əliyev', 'aliyev'],
  ['O’Brien', "o'brien"], ['OBrien', "o'brien"], ["O'Brien", 'o brien'], ["D'Angelo", 'dangelo'], ['Kaʻiulani', 'kaiulani'],
  ['Jean-Luc', 'jean luc'], ['Jean Luc', 'jean-luc'], ['Annemarie', 'anne-marie'], ['Mary Ann', 'maryann'], ['Hans-Jürgen', 'hansjuergen'],
  ['Piet van der Berg', 'vanderberg'], ['Piet Vanderberg', 'van der berg'], ['Piet van der Berg', 'vander berg'], ['Ana de la Cruz', 'ana delacruz'],
  ['Ana DeLaCruz', 'de la cruz'], ['McDonald', 'mc donald'], ['Mc Donald', 'mcdonald'], ['McDonald', 'donald'], ['MacLeod', 'mcleod'], ['Omar al-Rashid', 'alrashid'],
  ['Пётр', 'петр'], ['Пётр', 'pyotr'], ['Мария', 'maria'], ['Мария', 'mariya'], ['Дмитрий', 'dmitry'], ['Наталья', 'natalia'], ['Сергей', 'sergei'],
  ['Александр', 'alexandr'], ['Юлия', 'yulia'], ['Шевченко', 'shevchenko'], ['Ольга', 'olga'], ['Михаил', 'mikhail'], ['Јовановић', 'jovanovic'],
  ['Χρήστος', 'ΧΡΗΣΤΟΣ'], ['Χρήστος', 'christos'], ['Παπαδόπουλος', 'papadopoulos'], ['Ελένη', 'eleni'], ['Λάμπρου', 'lambrou'], ['Σταύρος', 'stavros'], ['Γιώργος', 'yorgos'],
  ['שָׂרָה', 'שרה'], ['אברהם', 'אַבְרָהָם'], ['مُحَمَّد', 'محمد'], ['أحمد', 'احمد'], ['فاطمة', 'فاطمه'], ['عمر الرشيد', 'رشيد'],
  ['山田 太郎', '山田太郎'], ['山田太郎', '太郎'], ['サクラ', 'さくら'], ['ｶﾞｸ', 'ガク'], ['김민수', '민수'], ['김민수', '김미'], ['สมชาย', 'ชาย'], ['प्रिया शर्मा', 'शर्']
])('finds the name %s by %s', async (name, queryText) => {
  expect(await matchPerson({ name }, queryText)).toBe('exact')
})

test.each([
  ['Ingrid', 'ingid'], ['Ingrid', 'inngrid'], ['Ingrid', 'ungrid'], ['Ingrid', 'nigrid'], ['Rosa', 'rsoa'], ['Margareta', 'mrgaretha'],
  ['Wilhelmina', 'iwlhelmian'], ['Wilhelmina', 'wilehl'], ['Catherine', 'kathryn'], ['Stephen', 'steven'], ['Schmidt', 'smith'], ['Shaun', 'shawn'],
  ['Meyer', 'maier'], ['Орлова', 'орлвоа'], ['Orlova', 'орлова'], ['Muller', 'mueller'], ['Ingrid Ekström', 'ingird ekstrm']
])('finds the name %s approximately by %s', async (name, queryText) => {
  expect(await matchPerson({ name }, queryText)).toBe('approximate')
})

test.each([['Rosa', 'rsa'], ['Rosa', 'osa'], ['Ingrid', 'pngrod'], ['山田太郎', '郎太'], ['Rosa Lind', 'rosa holm']])('does not find the name %s by %s', async (name, queryText) => {
  expect(await matchPerson({ name }, queryText)).toBe('none')
})

test.each([
  ['+46 70 555 01 23', '070-555 01 23'], ['070-555 01 23', '+46705550123'], ['070-555 01 23', '0046 70 555 01 23'], ['(212) 555-0142', '2125550142'],
  ['2125550142', '(212) 555-0142'], ['212.555.0142', '+1 212 555 0142'], ['+44 (0)20 7946 0958', '02079460958'], ['+46705550123', '0123'], ['+46705550123', '555']
])('finds the phone number %s by %s', async (phone, queryText) => {
  expect(await matchPerson({ phone }, queryText)).toBe('exact')
})

test.each([
  ['birthPlace', 'Falun', 'falun'], ['address', '12 Elm Street', 'elm'], ['email', 'bo.ek@example.org', 'bo.ek@ex'], ['deathDate', '2011-01-08', 'died 2011'],
  ['birthDate', 'about 1890', 'born in 1890'], ['birthDate', '--03-12', '12 march']
])('finds a person by %s', async (fieldName, value, queryText) => {
  expect(await matchPerson({ [fieldName]: value }, queryText)).toBe('exact')
})

test.each([
  '1988', '198', '1980s', "1980's", 'the 80s', "'80s", 'eighties', 'may 1988', '1988 may', '05/1988', '1988-05', '4 may 1988', 'May 4th, 1988', '4th of May 1988',
  '4.5.1988', '04/05/1988', '5/4/1988', '4/5/88', '1988/05/04', '1988年5月4日', '4 may', 'may 4', 'in may', 'spring 1988', '1985-1990', 'before 1990', 'since 1988', 'c. 1988', '39 years ago'
])('finds 4 May 1988 by %s', async (queryText) => {
  expect(await matchMemory({ date: '1988-05-04' }, queryText)).toBe('exact')
})

test.each(['1989', '1990s', 'june 1988', '5 may 1988', '5.4.1988', '31.02.1988', 'after 1988', 'last year', '"1988"'])('does not find 4 May 1988 by %s', async (queryText) => {
  expect(await matchMemory({ date: '1988-05-04' }, queryText)).toBe('none')
})

test.each([
  ['today', '2027-03-12'], ['yesterday', '2027-03-11'], ['last week', '2027-03-07'], ['this week', '2027-03-08'], ['last month', '2027-02-28'],
  ['this year', '2027'], ['last june', '2026-06-20'], ['two years ago', '2025-12-31'], ['sept 2015', '2015-09-01']
])('reads %s as including %s', async (queryText, date) => {
  expect(await matchMemory({ date }, queryText)).toBe('exact')
})

test.each([
  ['# Title\n\n- **bold** and _slanted_', '"bold and slanted"'], ['un**believ**able', 'unbelievable'], ['[the list](https://example.org)', 'list'],
  ['Rosa’s hat', "rosa's"], ['Rosa wore a hat', "rosa's hat"], ['we don’t', 'dont'], ['🇸🇪 👍🏽 ❤️', '❤ 👍 🇸🇪'], ['party🎉time', '🎉'],
  ['在iPhone上看', 'iphone'], ['near or not', 'NEAR(or, NOT)'], ['body text', 'body:text'], ['cats', '-cats^'], ['the rose garden', '“rose garden”'], ['the rose garden', '"garden rose']
])('finds the story %j by %s', async (body, queryText) => {
  expect(await matchMemory({ body }, queryText)).toBe('exact')
})

test.each([['story', 'stories'], ['stories', 'story'], ['box', 'boxes'], ['knife', 'knives'], ['cat', 'cats']])('finds the word %s by its other form %s', async (body, queryText) => {
  expect(await matchMemory({ body }, queryText)).toBe('approximate')
})

test.each([
  ['![](https://example.org/zebra.png)', 'zebra'], ['[a](https://example.org/x_(y)/zebra)', 'zebra'], ['[a][1]\n\n[1]: https://example.org/zebra', 'zebra'],
  ['<https://example.org/zebra>', 'zebra'], ['garden of the rose', '"rose garden"'], ['很长。城里', '长城'], ['cats', 'cats OR dogs'], ['🇸🇪', '🇪🇸']
])('does not find the story %j by %s', async (body, queryText) => {
  expect(await matchMemory({ body }, queryText)).toBe('none')
})

test('does not match a phrase across the title and the story', async () => {
  expect(await matchMemory({ title: 'Rose', body: 'Garden' }, '"rose garden"')).toBe('none')
})
