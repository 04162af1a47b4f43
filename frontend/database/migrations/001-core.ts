export const CREATE_CORE_TABLES = `
  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  );
`;
