import { WEEKLY_PLAN, YEARLY_PLAN } from '../../../constants/membership';
import {
  describeEntitlement,
  getYearlySavingPercent,
} from '../../../services/membership/membershipText';
import { createFakeLocale } from '../../fakes/createFakeLocale';

test.each([
  [14.99, 0.99, 70],
  [26, 1, 50],
  [52, 1, null],
  [60, 1, null],
])(
  '%d a year against %d a week saves %s per cent',
  (yearlyPrice, weeklyPrice, expected) => {
    const plans = [
      { ...YEARLY_PLAN, price: yearlyPrice },
      { ...WEEKLY_PLAN, price: weeklyPrice },
    ];

    expect(getYearlySavingPercent(plans)).toBe(expected);
  },
);

test('no saving is claimed when the store offers one plan', () => {
  expect(getYearlySavingPercent([{ ...YEARLY_PLAN, price: 10 }])).toBeNull();
});

test.each([
  [false, true, 'Renews on 25 Jun 2026'],
  [false, false, 'Ends on 25 Jun 2026'],
  [false, null, 'Active until 25 Jun 2026'],
  [true, true, 'Renews automatically'],
  [true, false, 'Won’t renew'],
])(
  'isExpiryEstimated %s and willRenew %s read "%s"',
  (isExpiryEstimated, willRenew, expected) => {
    const text = describeEntitlement(
      createFakeLocale({ timeZone: 'Asia/Tokyo' }),
      {
        productId: WEEKLY_PLAN.productId,
        expiresAt: Date.parse('2026-06-24T20:00:00Z'),
        isExpiryEstimated,
        willRenew,
      },
    );

    expect(text).toBe(`Weekly plan · ${expected}`);
  },
);
