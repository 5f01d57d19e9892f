import { z } from 'zod';
import { acceptDelivery, defineDelivery, describeAuthor } from './rules';

export const giftRoutes = {
  'POST /gifts': {
    bodySchema: defineDelivery({ amount: z.int().min(1).max(50) }),
    handle: context => {
      const { amount } = context.body;
      const cap = { code: 'gift_cap_reached', limit: 100, quantity: amount };
      return acceptDelivery(context, cap, delivery =>
        context.tables.gifts.push({ ...delivery, amount }),
      );
    },
  },
  'GET /gifts': {
    handle: ({ tables, caller }) =>
      tables.gifts
        .filter(({ toId }) => toId === caller.anonymousId)
        .map(({ toId, ...gift }) => ({
          ...gift,
          ...describeAuthor(tables, caller, gift.fromId),
        })),
  },
  'POST /gifts/:id/claim': {
    handle: ({ tables, caller, id }) => {
      tables.gifts = tables.gifts.filter(
        gift => gift.id !== id || gift.toId !== caller.anonymousId,
      );
    },
  },
};
