export const CREATE_GAMES_TABLES = `
  CREATE TABLE daily_draws (
    owner_id TEXT NOT NULL,
    date TEXT NOT NULL,
    crystal_id TEXT NOT NULL,
    question_id TEXT,
    answer TEXT NOT NULL,
    answered_at TEXT,
    sync_status TEXT NOT NULL,
    PRIMARY KEY (owner_id, date)
  );

  CREATE TABLE journal_accounts (
    owner_id TEXT PRIMARY KEY,
    has_declined_guest_draws INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE crystal_views (
    crystal_id TEXT PRIMARY KEY,
    viewed_at TEXT NOT NULL
  );

  CREATE TABLE quiz_results (
    quiz_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    score INTEGER,
    total INTEGER NOT NULL,
    finished_at TEXT NOT NULL
  );

  CREATE TABLE quiz_submissions (
    quiz_id TEXT NOT NULL,
    customer_id TEXT,
    kind TEXT NOT NULL,
    closes_at TEXT NOT NULL,
    option_indexes_json TEXT NOT NULL,
    is_rejected INTEGER NOT NULL
  );

  CREATE TABLE completed_challenges (
    week_key TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    completed_at TEXT NOT NULL
  );

  CREATE TABLE earned_badges (
    id TEXT PRIMARY KEY,
    earned_on TEXT NOT NULL,
    is_seen INTEGER NOT NULL
  );
`;
