export const CREATE_CATALOGUE_TABLE = `
  CREATE TABLE catalogue (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    etag TEXT,
    crystals_json TEXT NOT NULL
  );
`;
