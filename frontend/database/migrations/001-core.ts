export const CREATE_CORE_TABLES = `
  CREATE TABLE installation (
    id TEXT PRIMARY KEY
  );

  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  );

  CREATE TABLE unsynced_birth_dates (
    owner_id TEXT PRIMARY KEY,
    birth_date TEXT
  );

  CREATE TABLE cached_queries (
    cache_key TEXT PRIMARY KEY,
    endpoint_name TEXT NOT NULL,
    scope TEXT NOT NULL,
    entry_json TEXT NOT NULL
  );
`;
