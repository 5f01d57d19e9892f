import { pressButton } from '../helpers/app';
import { openMembership, revealText } from '../helpers/settings';
import { callStandIn } from '../helpers/standIns';

const createPurchaseState = (outcome, expectedText) => ({
  name: `purchase-${outcome}`,
  steps: async page => {
    await callStandIn(page, 'billing', 'setPurchaseOutcome', outcome);
    await openMembership(page);
    await pressButton(page, /^Subscribe for/);
    await page.getByText(expectedText).waitFor();
  },
});

export const states = [
  { name: 'offer', steps: openMembership },
  { name: 'member', scenario: 'member', steps: openMembership },
  createPurchaseState('success', 'Thanks for joining'),
  createPurchaseState('pending', 'Waiting for approval'),
  createPurchaseState('failed', /didn’t go through/),
  {
    name: 'store-unreachable',
    steps: async page => {
      await callStandIn(page, 'billing', 'setReachable', false);
      await openMembership(page);
      await revealText(page, 'Prices aren’t available');
    },
  },
];
