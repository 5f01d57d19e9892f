export const CREATE_SETTINGS_COPY = [
  // Keeps the lock on if the key-value store is emptied after corruption.
  `CREATE TABLE settings_copy (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    json TEXT NOT NULL
  )`,
];
