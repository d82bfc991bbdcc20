/**
 * A fictional song table with the shape of the public ones: fractional tempos, no artwork or audio,
 * and empty cells at their real rates. Long and non-Latin names are about ten times as frequent as
 * in those tables, so that each screen shows some.
 */
import { DEV_SONG_TITLES } from '../../dev/catalog/devSongTitles';
import {
  createRandom,
  drawInteger,
  type Random,
} from '../../domain/math/createRandom';

const SEED = 1;
const SONGS_PER_ARTIST = 12;
const GUEST_COUNTS = [0, 0, 0, 0, 0, 1, 1, 2, 4, 12];
const GENRES = ['rock', 'dance', 'pop', 'latin', 'hip hop', 'metal', 'soul'];
const EMPTY_FRACTIONS = {
  genres: 0.38,
  explicit: 0.44,
  year: 0.54,
  popularity: 0.26,
  duration: 0.02,
};

/** An artist's name is one prefix and one suffix. */
const LANGUAGES = [
  {
    titles: DEV_SONG_TITLES,
    namePrefixes: [
      'Ada ',
      'Björn ',
      'DJ ',
      'Inês ',
      'Lil ',
      'Øyvind ',
      'Thảo ',
      'Zoë ',
      'The Royal Festival Chamber Orchestra of ',
    ],
    nameSuffixes: [
      'Quill',
      'Marlowe-Achterberg',
      'Vantongeren',
      'Łęcka',
      'Oyelaran',
      'Nørrevang',
      'Çelikkanat',
      'Peñalosa',
      'Wren',
      'Kestrel',
      'Halloway',
      'Sandoval',
    ],
  },
  {
    titles: [
      'Жёлтый трамвай',
      'Последняя электричка до залива',
      'Шёпот',
      'Южный мост',
      'Не жди у фонаря',
    ],
    namePrefixes: ['Северный ', 'Бумажный ', 'Двенадцатый '],
    nameSuffixes: ['Причал', 'Дирижабль', 'Перекрёсток', 'Маяк'],
  },
  {
    titles: [
      '雨上がりの坂道',
      '真夜中のメロンソーダと終わらない夏休みの宿題',
      '灯台',
      'さよなら各駅停車',
    ],
    namePrefixes: ['月曜日の', '透明', 'ひだまり'],
    nameSuffixes: ['ペンギン楽団', '観覧車', 'シネマトグラフ', '郵便局'],
  },
  {
    titles: [
      '새벽 두 시의 자전거',
      '종이 우산',
      '네가 두고 간 여름의 마지막 페이지',
      '골목',
    ],
    namePrefixes: ['푸른 ', '옥상 ', '일요일 '],
    nameSuffixes: ['정류장', '고래들', '세탁소'],
  },
];

const TITLE_SUFFIXES = [
  ' - 2011 Remaster',
  ' - Remastered 2009 / Single Version',
  ' (feat. Ada Quill, DJ Wren & Inês Peñalosa) - Radio Edit',
  ' (From "The Lighthouse Keeper’s Daughter" Original Motion Picture Soundtrack) - 30th Anniversary Deluxe Edition, 2019 Remaster',
];

export function createSongTable() {
  const random = createRandom(SEED);
  const artists = LANGUAGES.flatMap(({ titles, namePrefixes, nameSuffixes }) =>
    namePrefixes.flatMap(prefix =>
      nameSuffixes.map(suffix => ({
        name: prefix + suffix,
        titles,
        genre: drawCell(random, 'genres', drawItem(random, GENRES)),
      })),
    ),
  );
  return artists.flatMap(({ name, titles, genre }) =>
    Array.from({ length: SONGS_PER_ARTIST }, () => {
      const guestNames = Array.from(
        { length: drawItem(random, GUEST_COUNTS) },
        () => drawItem(random, artists).name,
      );
      const suffix = random() < 0.35 ? drawItem(random, TITLE_SUFFIXES) : '';
      return {
        Title: drawItem(random, titles) + suffix,
        Artists: [...new Set([name, ...guestNames])].join(';'),
        Tempo: (55 + 70 * (random() + random())).toFixed(3),
        Genre: genre,
        Energy: random().toFixed(3),
        Danceability: random().toFixed(3),
        Explicit: drawCell(random, 'explicit', random() < 0.09),
        Year: drawCell(random, 'year', drawInteger(random, 1965, 2023)),
        Popularity: drawCell(random, 'popularity', drawInteger(random, 0, 90)),
        Duration: drawCell(random, 'duration', drawInteger(random, 130, 330)),
      };
    }),
  );
}

function drawItem<Item>(random: Random, items: Item[]) {
  return items[drawInteger(random, 0, items.length - 1)];
}

function drawCell<Value>(
  random: Random,
  column: keyof typeof EMPTY_FRACTIONS,
  value: Value,
) {
  return random() < EMPTY_FRACTIONS[column] ? '' : value;
}
