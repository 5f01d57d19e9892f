import { DEFAULT_COMPANION_ID, getCompanionName } from './companions';

export const DEFAULT_ROOM_ID = 'classic';

const COMPANION_ITEMS = [
  {
    id: DEFAULT_COMPANION_ID,
    priceRolls: 0,
    description: 'Soft, steady and here since day one.',
  },
  {
    id: 'bunny',
    priceRolls: 250,
    description: 'All ears, and never repeats a word.',
  },
  {
    id: 'potto',
    priceRolls: 500,
    description: 'Lives in a flowerpot and is growing nicely.',
  },
  {
    id: 'winter',
    priceRolls: 800,
    description: 'Wrapped up warm for cold tiles.',
  },
  {
    id: 'mushi',
    priceRolls: 1200,
    description: 'Happiest somewhere quiet and a little damp.',
  },
  {
    id: 'royal',
    priceRolls: 1000,
    memberOnly: true,
    description: 'Knows a thing or two about thrones.',
  },
].map(item => ({ ...item, name: getCompanionName(item.id) }));

const ROOM_ITEMS = [
  {
    id: DEFAULT_ROOM_ID,
    name: 'Classic',
    priceRolls: 0,
    description: 'Green tiles and a view of the hills.',
  },
  {
    id: 'forest',
    name: 'Forest',
    priceRolls: 400,
    description: 'A quiet clearing, all to yourself.',
  },
  {
    id: 'onsen',
    name: 'Onsen',
    priceRolls: 700,
    description: 'Warm water and rising steam.',
  },
  {
    id: 'catCafe',
    name: 'Cat café',
    priceRolls: 1000,
    description: 'The cats were going to follow you in anyway.',
  },
  {
    id: 'undersea',
    name: 'Undersea',
    priceRolls: 1300,
    description: 'Deep, blue and very peaceful.',
  },
  {
    id: 'space',
    name: 'Outer space',
    priceRolls: 1600,
    description: 'As far from a knock on the door as it gets.',
  },
  {
    id: 'cyberpunk',
    name: 'Cyberpunk',
    priceRolls: 900,
    memberOnly: true,
    description: 'Neon lights in a city that never sleeps.',
  },
  {
    id: 'hotel',
    name: 'Luxury hotel',
    priceRolls: 1200,
    memberOnly: true,
    description: 'Five stars, and no checkout time.',
  },
];

const DECORATION_ITEMS = [
  {
    id: 'cactus',
    name: 'Cactus',
    priceRolls: 50,
    description: 'Small, prickly and easy to please.',
  },
  {
    id: 'candle',
    name: 'Candle',
    priceRolls: 80,
    description: 'A gentle glow for late visits.',
  },
  {
    id: 'magazines',
    name: 'Magazines',
    priceRolls: 120,
    description: 'A little light reading.',
  },
  {
    id: 'radio',
    name: 'Radio',
    priceRolls: 200,
    description: 'For when the room is too quiet.',
  },
  {
    id: 'bunting',
    name: 'Bunting',
    priceRolls: 300,
    description: 'Makes any day an occasion.',
  },
  {
    id: 'fairyLights',
    name: 'Fairy lights',
    priceRolls: 450,
    description: 'Everything looks cosier under these.',
  },
  {
    id: 'goldenPlunger',
    name: 'Golden plunger',
    priceRolls: 400,
    memberOnly: true,
    description: 'Far too good to use.',
  },
  {
    id: 'discoBall',
    name: 'Disco ball',
    priceRolls: 600,
    memberOnly: true,
    description: 'The smallest dance floor in town.',
  },
];

const assignType = (type, items) =>
  items.map(item => ({ type, memberOnly: false, ...item }));

/** Ids are stored, so they never change. Everybody owns the items that cost 0. */
export const SHOP_ITEMS = [
  ...assignType('companion', COMPANION_ITEMS),
  ...assignType('room', ROOM_ITEMS),
  ...assignType('decoration', DECORATION_ITEMS),
];

/** Returns undefined for an unknown id, such as one from a newer version. */
export const findShopItem = itemId =>
  SHOP_ITEMS.find(item => item.id === itemId);
