import { TEST_PASSWORD } from './testLogins.ts';

// Apart from staff.ts, so that browser tests can import it without loading the server.
export const TEST_STAFF = { email: 'staff@example.com', name: 'Fern', password: TEST_PASSWORD };
