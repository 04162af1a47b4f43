export const CREATE_NOTIFICATIONS_TABLES = `
  CREATE TABLE live_events (
    kind TEXT NOT NULL,
    live_session_id TEXT NOT NULL,
    subject TEXT NOT NULL,
    occurs_at TEXT NOT NULL,
    PRIMARY KEY (kind, live_session_id)
  );

  CREATE TABLE notification_log (
    id TEXT PRIMARY KEY,
    fires_at TEXT NOT NULL
  );

  CREATE TABLE device_registration (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    crystal_ids_json TEXT NOT NULL
  );
`;
