export const CREATE_SHOP = [
  `CREATE TABLE owned_items (
    item_id TEXT PRIMARY KEY NOT NULL,
    acquired_at INTEGER NOT NULL,
    equipped INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,

  // Rolls that are still in the balance but cannot be spent, such as a pending gift.
  `CREATE TABLE roll_holds (
    id TEXT PRIMARY KEY NOT NULL,
    amount INTEGER NOT NULL CHECK (amount > 0)
  )`,
];
