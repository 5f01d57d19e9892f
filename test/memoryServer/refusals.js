const REFUSALS = {
  invalid_request: [422, 'The request is not valid.'],
  invalid_text: [422, 'That text cannot be shown.'],
  invalid_local_date: [422, 'The date on this phone looks wrong.'],
  invalid_credentials: [403, 'This phone was not recognised.'],
  invalid_token: [401, 'The token is not valid.'],
  invite_code_not_found: [404, 'That code did not match anyone.'],
  own_invite_code: [409, 'That is your own code.'],
  blocked_by_you: [409, 'You blocked this person.'],
  not_friends: [403, 'This person is not on your friends list.'],
  gift_cap_reached: [409, 'You can give up to 100 rolls a day.'],
  note_cap_reached: [409, 'You have sent all of today’s notes.'],
  id_conflict: [409, 'That could not be sent.'],
  note_not_found: [404, 'That note is no longer on your wall.'],
  route_not_found: [404, 'That is not available.'],
};

/** Thrown by a route handler to answer with an error body. */
export class Refusal extends Error {
  constructor(code) {
    const [status, message] = REFUSALS[code];
    super(message);
    this.response = { status, body: { code, message } };
  }
}

export const refuseUnless = (condition, code) => {
  if (!condition) {
    throw new Refusal(code);
  }
};
