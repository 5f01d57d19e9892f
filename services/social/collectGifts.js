import { creditGift } from './giftLedger';

/**
 * Credits each waiting gift and only then claims it: an interruption leaves the
 * gift on the server, and its second credit is skipped. `onCredited(gifts)` is
 * awaited with the new ones before any claim is sent.
 */
export const collectGifts = async (platform, api, onCredited) => {
  const gifts = await api.listGifts();
  const newGifts = [];
  for (const gift of gifts) {
    if (await creditGift(platform, gift)) {
      newGifts.push(gift);
    }
  }
  if (gifts.length > 0) {
    await onCredited(newGifts);
  }
  for (const { id } of gifts) {
    await api.claimGift(id);
  }
};
