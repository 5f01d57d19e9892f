import {
  requestToken,
  addToken,
} from '../../repositories/api/createAuthorizedClient';
import { createIdentityApi } from '../../repositories/api/createIdentityApi';
import { createIdentity } from '../../repositories/social/identityRepository';
import { addLocalDays, toLocalDate } from '../../utils/dates';
import { createId } from '../../utils/ids';

const getToday = () => toLocalDate(Date.now(), 0);

const createDelivery = (recipient, content) => ({
  id: createId(),
  toId: recipient.anonymousId,
  localDate: getToday(),
  ...content,
});

/**
 * Registers the cases that the in-memory server and the real one must both pass.
 * `test` and `expect` come from the runner, and `getHttp()` returns its client.
 */
export const defineContractCases = ({ test, expect, getHttp }) => {
  const registerUser = async () => {
    const api = await createIdentityApi(getHttp(), createIdentity());
    return { ...api, ...(await api.getProfile()) };
  };

  const registerFriends = async () => {
    const [sender, recipient] = [await registerUser(), await registerUser()];
    await sender.addFriend(recipient.inviteCode);
    return { sender, recipient };
  };

  const postNote = async () => {
    const { sender, recipient } = await registerFriends();
    const note = createDelivery(recipient, { text: 'Hello' });
    await sender.sendNote(note);
    return { sender, recipient, note };
  };

  const expectRefusal = (request, status, code) =>
    expect(request).rejects.toMatchObject({ status, code, isRefusal: true });

  test('a new profile has a name and a code without look-alikes', async () => {
    const { displayName, inviteCode } = await registerUser();
    expect(displayName).not.toBe('');
    expect(inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  test('a wrong secret is refused', async () => {
    const identity = createIdentity();
    await requestToken(getHttp(), identity);
    const { secret } = createIdentity();
    const request = requestToken(getHttp(), { ...identity, secret });
    await expectRefusal(request, 403, 'invalid_credentials');
  });

  test('a request without a token is refused', async () => {
    await expectRefusal(getHttp().get('/friends'), 401, 'invalid_token');
  });

  test('an unknown request field is refused', async () => {
    const token = await requestToken(getHttp(), createIdentity());
    const body = { state: 'sitting', extra: 1 };
    const request = getHttp().post('/presence', body, addToken(token));
    await expectRefusal(request, 422, 'invalid_request');
  });

  test('a display name has 1 to 20 characters', async () => {
    const user = await registerUser();
    const displayName = '🧻'.repeat(20);
    expect(await user.updateProfile(displayName)).toMatchObject({
      displayName,
    });
    await expectRefusal(
      user.updateProfile('a'.repeat(21)),
      422,
      'invalid_request',
    );
    await expectRefusal(user.updateProfile(' '), 422, 'invalid_text');
  });

  test('presence is accepted, and the count needs no token', async () => {
    const user = await registerUser();
    await user.setPresence('sitting');
    const { data } = await getHttp().get('/presence/count');
    await user.setPresence('stood');
    expect(data.sittingCount).toBeGreaterThanOrEqual(1);
  });

  test('a code in any case, with separators, adds both friends once', async () => {
    const [first, second] = [await registerUser(), await registerUser()];
    await first.addFriend([...second.inviteCode.toLowerCase()].join('- '));
    await first.addFriend(second.inviteCode);
    expect(await second.listFriends()).toEqual([
      {
        friendId: first.anonymousId,
        displayName: first.displayName,
        addedAt: expect.stringMatching(/Z$/),
      },
    ]);
    expect(await first.listFriends()).toHaveLength(1);
  });

  test('an unknown code and the own code are refused', async () => {
    const user = await registerUser();
    await expectRefusal(
      user.addFriend('00000000'),
      404,
      'invite_code_not_found',
    );
    await expectRefusal(
      user.addFriend(user.inviteCode),
      409,
      'own_invite_code',
    );
  });

  test('only a friend can send or read a wall', async () => {
    const { sender, recipient } = await registerFriends();
    await recipient.removeFriend(sender.anonymousId);
    for (const sendRequest of [
      () => sender.sendGift(createDelivery(recipient, { amount: 1 })),
      () => sender.sendNote(createDelivery(recipient, { text: 'Hi' })),
      () => sender.listNotes(recipient.anonymousId),
    ]) {
      await expectRefusal(sendRequest(), 403, 'not_friends');
    }
  });

  test('a gift is listed until it is claimed, and a repeat adds nothing', async () => {
    const { sender, recipient } = await registerFriends();
    const gift = createDelivery(recipient, { amount: 5 });
    await sender.sendGift(gift);
    expect(await recipient.listGifts()).toEqual([
      {
        id: gift.id,
        amount: 5,
        fromId: sender.anonymousId,
        fromDisplayName: sender.displayName,
        sentAt: expect.stringMatching(/Z$/),
      },
    ]);
    await recipient.claimGift(gift.id);
    await recipient.claimGift(gift.id);
    await sender.sendGift(gift);
    expect(await recipient.listGifts()).toEqual([]);
  });

  test('a repeat succeeds on another date and after the friendship ends', async () => {
    const { sender, recipient } = await registerFriends();
    const gift = createDelivery(recipient, { amount: 5 });
    await sender.sendGift(gift);
    await recipient.blockFriend(sender.anonymousId);
    const localDate = addLocalDays(getToday(), -9);
    expect(await sender.sendGift({ ...gift, localDate })).toEqual({
      id: gift.id,
    });
  });

  test('an id that is reused for other content is refused', async () => {
    const { sender, note } = await postNote();
    await expectRefusal(
      sender.sendNote({ ...note, text: 'Other' }),
      409,
      'id_conflict',
    );
  });

  test('a date that is not current anywhere is refused', async () => {
    const { sender, recipient } = await registerFriends();
    const localDate = addLocalDays(getToday(), -2);
    const gift = createDelivery(recipient, { amount: 1, localDate });
    await expectRefusal(sender.sendGift(gift), 422, 'invalid_local_date');
  });

  test('gifts are 1 to 50 rolls, and 100 a day', async () => {
    const { sender, recipient } = await registerFriends();
    const localDate = getToday();
    const sendRolls = amount =>
      sender.sendGift(createDelivery(recipient, { amount, localDate }));
    await expectRefusal(sendRolls(0), 422, 'invalid_request');
    await expectRefusal(sendRolls(51), 422, 'invalid_request');
    await sendRolls(50);
    await sendRolls(50);
    await expectRefusal(sendRolls(1), 409, 'gift_cap_reached');
  });

  test('the seventh note of a day is refused, even after a deletion', async () => {
    const { sender, recipient, note } = await postNote();
    const sendNote = () => sender.sendNote({ ...note, id: createId() });
    for (let index = 1; index < 6; index++) {
      await sendNote();
    }
    await recipient.deleteNote(note.id);
    await expectRefusal(sendNote(), 409, 'note_cap_reached');
  });

  test('only the owner of a wall sees that a note was read', async () => {
    const { sender, recipient, note } = await postNote();
    await recipient.markNoteRead(note.id);
    expect(await recipient.listNotes()).toEqual([
      {
        id: note.id,
        fromId: sender.anonymousId,
        fromDisplayName: sender.displayName,
        toId: recipient.anonymousId,
        text: 'Hello',
        sentAt: expect.stringMatching(/Z$/),
        readAt: expect.stringMatching(/Z$/),
      },
    ]);
    expect(await sender.listNotes(recipient.anonymousId)).toMatchObject([
      { readAt: null },
    ]);
  });

  test('an author who is not a friend of the reader is anonymous', async () => {
    const { recipient } = await postNote();
    const reader = await registerUser();
    await reader.addFriend(recipient.inviteCode);
    expect(await reader.listNotes(recipient.anonymousId)).toMatchObject([
      { fromId: null, fromDisplayName: null },
    ]);
  });

  test('only the owner of a wall can act on a note', async () => {
    const { sender, note } = await postNote();
    for (const name of [
      'markNoteRead',
      'reportNote',
      'deleteNote',
      'blockNoteAuthor',
    ]) {
      await expectRefusal(sender[name](note.id), 404, 'note_not_found');
    }
  });

  test('a report leaves the note on the wall', async () => {
    const { recipient, note } = await postNote();
    await recipient.reportNote(note.id);
    expect(await recipient.listNotes()).toHaveLength(1);
  });

  test('a block removes the friend and their notes, and prevents a re-add', async () => {
    const { sender, recipient, note } = await postNote();
    await recipient.blockNoteAuthor(note.id);
    expect(await recipient.listNotes()).toEqual([]);
    expect(await sender.listFriends()).toEqual([]);
    await expectRefusal(
      sender.addFriend(recipient.inviteCode),
      404,
      'invite_code_not_found',
    );
    await expectRefusal(
      recipient.addFriend(sender.inviteCode),
      409,
      'blocked_by_you',
    );
  });

  test('a deleted profile loses its token and notes, but its gift arrives', async () => {
    const { sender, recipient } = await postNote();
    await sender.sendGift(createDelivery(recipient, { amount: 5 }));
    await sender.deleteProfile();
    await expectRefusal(sender.getProfile(), 401, 'invalid_token');
    expect(await recipient.listNotes()).toEqual([]);
    expect(await recipient.listGifts()).toMatchObject([
      { amount: 5, fromId: null },
    ]);
  });

  test('toilets need no token, and a radius over 50 km is refused', async () => {
    const findToilets = radius =>
      getHttp().get('/toilets', { params: { lat: -50, lon: -130, radius } });
    expect((await findToilets(50000)).data).toEqual([]);
    await expectRefusal(findToilets(50001), 422, 'invalid_request');
  });
};
