import { openTab, pressButton, selectOption } from '../helpers/app';

const selectItem = async (page, typeName, itemName) => {
  await openTab(page, 'Shop');
  await selectOption(page, typeName);
  await selectOption(page, new RegExp(`^${itemName},`));
};

export const states = [
  {
    name: 'companions',
    scenario: 'demo',
    steps: page => openTab(page, 'Shop'),
  },
  {
    name: 'member-room',
    scenario: 'demo',
    steps: page => selectItem(page, 'Rooms', 'Luxury hotel'),
  },
  {
    name: 'too-few-rolls',
    steps: async page => {
      await selectItem(page, 'Decorations', 'Fairy lights');
      await pressButton(page, /^Buy /);
    },
  },
  {
    name: 'bought',
    scenario: 'demo',
    steps: async page => {
      await selectItem(page, 'Decorations', 'Candle');
      await pressButton(page, /^Buy /);
      await page.getByText(/^Yours to keep/).waitFor();
    },
  },
];
