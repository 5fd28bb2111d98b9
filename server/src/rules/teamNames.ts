const FIRST_WORDS = `
  Harbor Maple Summit River Cedar Meadow Canyon Sunrise Willow Prairie
  Coastal Aspen Valley Amber Lakeside Juniper Hilltop Copper Orchard Tundra
  Birch Seaside Granite Clover Alpine Lantern Delta Redwood Mesa Twilight
  Bayside Hazel Glacier Garden Ridge Silver Lagoon Forest Comet Parkside
  Laurel Desert Indigo Cascade Poplar Island Golden Creek Aurora Highland
  Cypress Midtown Coral Timber Horizon Heather Boulder Uptown Spruce Sierra
  Daybreak Fern Cobalt Beacon Dune Magnolia Trail Scarlet Grove Moonlit
  Pebble Sequoia Breezy Fjord Walnut Sunset Bridge Emerald Pine Starlit`
  .trim()
  .split(/\s+/);

const ANIMALS = `
  Hares Foxes Otters Falcons Badgers Herons Gazelles Pumas Swifts Bison
  Lynxes Puffins Ponies Wolves Finches Pandas Cheetahs Owls Dolphins Elk
  Kestrels Beavers Impalas Robins Huskies Geckos Cranes Zebras Marmots Ospreys
  Koalas Mustangs Wrens Llamas Jaguars Pelicans Bears Larks Ocelots Penguins
  Rabbits Hawks Wombats Tigers Sparrows Seals Bobcats Toucans Caribou Ravens`
  .trim()
  .split(/\s+/);

const COMBINATION_COUNT = FIRST_WORDS.length * ANIMALS.length;

/** A prime, so that each month starts at a different combination. */
const MONTH_STRIDE = 977;

/** Once every combination is in use, names repeat with a number, as in "Harbor Hares 2". */
function buildTeamName(seasonMonth: string, nameIndex: number): string {
  const monthNumber = Number(seasonMonth.replace('-', ''));
  const combinationIndex = (monthNumber * MONTH_STRIDE + nameIndex) % COMBINATION_COUNT;
  const firstWordIndex = combinationIndex % FIRST_WORDS.length;
  // Adding firstWordIndex makes consecutive teams, which often meet, differ in both words.
  const animalIndex =
    (Math.floor(combinationIndex / FIRST_WORDS.length) + firstWordIndex) % ANIMALS.length;
  const name = `${FIRST_WORDS[firstWordIndex]} ${ANIMALS[animalIndex]}`;
  const repeatCount = Math.floor(nameIndex / COMBINATION_COUNT);
  return repeatCount === 0 ? name : `${name} ${repeatCount + 1}`;
}

/** An endless sequence of distinct names for `seasonMonth`, without those in `usedNames`. */
export function* generateTeamNames(
  seasonMonth: string,
  usedNames: ReadonlySet<string>,
): Generator<string, never> {
  for (let nameIndex = 0; ; nameIndex += 1) {
    const name = buildTeamName(seasonMonth, nameIndex);
    if (!usedNames.has(name)) {
      yield name;
    }
  }
}
