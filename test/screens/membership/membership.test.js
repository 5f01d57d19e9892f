import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { WEEKLY_PLAN } from '../../../constants/membership';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import { grantMembership } from '../../helpers/membership';
import { press, renderApp, waitUntilIdle } from '../../helpers/renderApp';

silenceWarnings();

const WELCOME_TITLE = 'Thanks for joining';
const SUBSCRIBE_LABEL = 'Subscribe for £14.99 a year';

let platform;

const openMembership = async () => {
  await renderApp(platform);
  await press('Settings');
  await press(/^(Become a member|Your membership)$/);
};

const subscribeWithOutcome = async outcome => {
  platform.billing.setPurchaseOutcome(outcome);
  await openMembership();
  await press(SUBSCRIBE_LABEL);
};

beforeEach(async () => {
  platform = await createTestPlatform();
});

test('a successful purchase starts the chosen plan and leads back', async () => {
  await openMembership();

  await press('Weekly, £0.99 a week');
  await press('Subscribe for £0.99 a week');
  expect(screen.getByText(WELCOME_TITLE)).toBeOnTheScreen();

  await press('Continue');
  expect(screen.queryByText(WELCOME_TITLE)).toBeNull();
  expect(
    screen.getByText('Weekly plan · Renews on 24 Jun 2026'),
  ).toBeOnTheScreen();
});

test('a double tap opens one payment sheet', async () => {
  const purchaseProduct = jest.spyOn(platform.billing, 'purchaseProduct');
  await openMembership();
  const subscribeButton = screen.getByLabelText(SUBSCRIBE_LABEL);

  fireEvent.press(subscribeButton);
  fireEvent.press(subscribeButton);
  await waitUntilIdle();

  expect(purchaseProduct).toHaveBeenCalledTimes(1);
});

test('a cancelled purchase keeps the offer and shows no error', async () => {
  await subscribeWithOutcome('cancelled');

  expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
  expect(screen.queryByText(/try again/i)).toBeNull();
});

test('a failed purchase says what to do and can be retried', async () => {
  await subscribeWithOutcome('failed');
  expect(screen.getByText(/didn’t go through/)).toBeOnTheScreen();

  platform.billing.setPurchaseOutcome('success');
  await press(SUBSCRIBE_LABEL);

  expect(screen.getByText(WELCOME_TITLE)).toBeOnTheScreen();
});

test('a pending purchase starts membership only when it is approved', async () => {
  await subscribeWithOutcome('pending');
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();

  await act(async () => platform.billing.approvePendingPurchase());

  expect(screen.getByText(WELCOME_TITLE)).toBeOnTheScreen();
});

test('a lapse brings the offer back', async () => {
  grantMembership(platform);
  await openMembership();

  await act(async () => platform.billing.lapseEntitlement());
  await waitUntilIdle();

  expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
});

test('an unreachable store shows no prices until Try again succeeds', async () => {
  platform.billing.setReachable(false);
  await openMembership();
  expect(screen.getByText(/store can’t be reached/)).toBeOnTheScreen();
  expect(screen.queryByText(/£/)).toBeNull();

  platform.billing.setReachable(true);
  await press('Try again');

  expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
});

test('Restore finds a subscription that the launch read missed', async () => {
  platform.billing.grantEntitlement();
  platform.billing.getEntitlements = async () => [];
  await openMembership();

  await press('Restore purchases');

  expect(screen.getByText(WELCOME_TITLE)).toBeOnTheScreen();
});

test('Restore says when there is no subscription', async () => {
  await openMembership();

  await press('Restore purchases');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('Manage opens the store’s page for the member’s plan', async () => {
  grantMembership(platform, { productId: WEEKLY_PLAN.productId });
  await openMembership();

  await press('Manage subscription');

  expect(platform.billing.managedProductIds).toEqual([WEEKLY_PLAN.productId]);
});

test('Terms opens the configured address', async () => {
  platform.config.termsUrl = 'https://example.com/terms';
  await openMembership();

  await press('Terms');

  expect(platform.linking.openedUrls).toEqual(['https://example.com/terms']);
});

test('Terms is left out when no address is configured', async () => {
  await openMembership();

  expect(screen.getByLabelText('Privacy')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Terms')).toBeNull();
});

describe('switching plan', () => {
  const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

  beforeEach(() => grantMembership(platform));

  test('is offered only where the store’s own page cannot do it', async () => {
    await openMembership();

    expect(screen.queryAllByLabelText('Switch to weekly')).toHaveLength(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  testOnAndroid('replaces the plan', async () => {
    await openMembership();

    await press('Switch to weekly');

    expect(screen.getByText(/^Weekly plan/)).toBeOnTheScreen();
  });

  testOnAndroid('reports a declined payment and keeps the plan', async () => {
    platform.billing.setPurchaseOutcome('failed');
    await openMembership();

    await press('Switch to weekly');

    expect(screen.getByText(/didn’t go through/)).toBeOnTheScreen();
    expect(screen.getByText(/^Yearly plan/)).toBeOnTheScreen();
  });
});
