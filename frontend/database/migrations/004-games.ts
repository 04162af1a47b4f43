export const CREATE_GAMES_TABLES = `SELECT 1;`;
