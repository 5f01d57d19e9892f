export const CREATE_COMMAND_RECEIPTS = [
  // One row per applied command from the Lock Screen, a control or a Shortcut.
  'CREATE TABLE command_receipts (command_id TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID',
];
