export const CREATE_COLLECTION_TABLES = `
  CREATE TABLE collection_items (
    id TEXT PRIMARY KEY,
    crystal_id TEXT,
    custom_name TEXT NOT NULL,
    photo_ids_json TEXT NOT NULL,
    photo_history_json TEXT NOT NULL,
    notes TEXT NOT NULL,
    acquired_on TEXT,
    price_paid_minor INTEGER,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    backed_up_at TEXT
  );

  CREATE TABLE wishlist_items (
    crystal_id TEXT PRIMARY KEY,
    id TEXT NOT NULL,
    notify_on_stock INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    backed_up_at TEXT
  );

  CREATE TABLE collection_item_drafts (
    item_id TEXT PRIMARY KEY,
    draft_json TEXT NOT NULL
  );

  CREATE TABLE backup_account (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    customer_id TEXT NOT NULL
  );
`;
