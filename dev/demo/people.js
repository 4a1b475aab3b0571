import { getUpcomingDateIn } from './demoDates.js'

/** Maja Lind's invented family and friends, by the keys that the rest of the demo uses. */
export const DEMO_PEOPLE = {
  karl: { name: 'Karl Ekström', gender: 'male', birthDate: 'about 1919', birthPlace: 'Røsvik', deathDate: '1994-11-02', notes: 'Built boats. The church register burned, so he picked his own birthday, and changed it twice.', tags: ['lake house'] },
  ingrid: { name: 'Ingrid Ekström', birthName: 'Ingrid Dahl', nickname: 'Mormor', gender: 'female', birthDate: '1924-09-30', birthPlace: 'Mora', deathDate: getUpcomingDateIn(2011, 12), notes: 'Telephone operator for thirty-one years. Knew everything and repeated nothing.', tags: ['lake house', 'baking'] },
  gustav: { name: 'Gustav Lind', gender: 'male', birthDate: '1915-02-17', birthPlace: 'Falun', deathDate: '1989-06-09', notes: 'Station master. Set the kitchen clock by the 6:42.' },
  astrid: { name: 'Astrid Lind', birthName: 'Astrid Nyberg', nickname: 'Farmor', gender: 'female', birthDate: '1921-12-13', birthPlace: 'Uppsala', deathDate: '2003-04', notes: 'Taught piano to half the town.', tags: ['music'] },
  rosa: { name: 'Rosa Lind', birthName: 'Rosa Ekström', nickname: 'Rosie', gender: 'female', birthDate: getUpcomingDateIn(1950), birthPlace: 'Mora', notes: 'Sings alto. Takes her coffee black and her tulips yellow.', tags: ['choir', 'garden'], phone: '+46 70 174 06 05', email: 'rosa@example.org', address: 'Sjövägen 4, Rättvik' },
  erik: { name: 'Erik Lind', gender: 'male', birthDate: '1948-08-21', birthPlace: 'Falun', notes: 'Keeps bees. Says he does not want presents, and does.', tags: ['bees', 'lake house'], phone: '+46 70 174 06 11' },
  birgit: { name: 'Birgit Holm', birthName: 'Birgit Ekström', nickname: 'Bibbi', gender: 'female', birthDate: '1953-05-27', birthPlace: 'Mora', notes: 'Has the photo albums from before 1960.', tags: ['choir'] },
  olof: { name: 'Olof Holm', gender: 'male', birthDate: '1951-10-04', deathDate: '2018-02-19', notes: 'Ferry pilot. Could whistle two notes at once.' },
  sven: { name: 'Sven Lind', gender: 'male', birthDate: '1945-03-03', birthPlace: 'Falun', notes: 'Went to Minnesota for one summer in 1969 and is still there.', email: 'sven@example.org' },
  carmen: { name: 'Carmen Núñez', birthName: 'Carmen Vidal', nickname: 'Abuela', gender: 'female', birthDate: '1954-07-16', birthPlace: 'Vigo', notes: 'Measures nothing, and it always comes out the same.', tags: ['Galicia', 'baking'] },
  mateo: { name: 'Mateo Núñez', gender: 'male', birthDate: '1950-01-29', birthPlace: 'Cangas', deathDate: '2021-09-14', notes: 'Mussel farmer.', tags: ['Galicia'] },
  maja: { name: 'Maja Lind', gender: 'female', birthDate: '1976-06-02', birthPlace: 'Falun', isSelf: true },
  jose: { name: 'José Núñez', nickname: 'Pepe', gender: 'male', birthDate: '1978-04-09', birthPlace: 'Vigo', notes: 'Shoe size 43. Allergic to walnuts.', tags: ['Galicia'], phone: '+46 70 174 06 23' },
  nils: { name: 'Nils Lind', gender: 'male', birthDate: '1980-11-20', birthPlace: 'Falun', notes: 'Still owes me a bicycle.', tags: ['lake house'], email: 'nils@example.org' },
  amara: { name: 'Amara Okafor', gender: 'female', birthDate: getUpcomingDateIn(1982, 17), birthPlace: 'Enugu', notes: 'Midwife. The only one who beats Dad at cards.' },
  rosalia: { name: 'Rosalía Núñez', nickname: 'Lía', gender: 'female', birthDate: '1984-10-12', birthPlace: 'Vigo', notes: 'Plays the gaita, outdoors by request.', tags: ['Galicia', 'music'] },
  elin: { name: 'Elin Holm', gender: 'female', birthDate: '1979-07-07', notes: 'Co-founder of the Secret Society of the Boathouse.', tags: ['lake house'] },
  yuki: { name: 'Yuki Mori', birthName: '森 由紀', gender: 'female', birthDate: '1981-03-24', birthPlace: 'Sapporo', notes: 'Thinks our winters are mild.' },
  leo: { name: 'Leo Lind Núñez', gender: 'male', birthDate: getUpcomingDateIn(2017, 6), birthPlace: 'Uppsala', notes: 'This year: octopuses, chess and goalkeeping.' },
  ida: { name: 'Ida Lind Núñez', nickname: 'Sparven', gender: 'female', birthDate: '2020-05-15', birthPlace: 'Uppsala', notes: 'Collects stones. All of them.' },
  tove: { name: 'Tove Lind', gender: 'female', birthDate: '2012-09-08', birthPlace: 'Göteborg', tags: ['music'] },
  emeka: { name: 'Emeka Lind', nickname: 'Mek', gender: 'male', birthDate: '2016-02-29', birthPlace: 'Göteborg', notes: 'A leap-day child, and keeps careful count.' },
  hana: { name: 'Hana Holm', gender: 'female', birthDate: '2015-12-01' },
  brid: { name: 'Bríd O’Connor', gender: 'female', birthDate: '--03-17', relationLabel: 'neighbour', notes: 'Has our spare key. Feeds the cat more than she admits.', tags: ['garden'], email: 'brid@example.org' },
  lukasz: { name: 'Łukasz Wróbel', nickname: 'Bono', gender: 'male', birthDate: '1975', relationLabel: 'friend from university', notes: 'Got the nickname for one pair of sunglasses in 1997.', tags: ['music'] }
}
