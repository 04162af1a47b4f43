import { expect, it } from 'vitest';
import { parseEnvironment } from '../../src/config/environment.ts';

const validVariables = {
  DATA_DIRECTORY: 'data',
  PUBLIC_URL: 'https://api.example.com/',
  JWT_SECRET: 'a'.repeat(32),
  WEBSITE_URL: 'https://example.com',
  WEBSITE_WEBHOOK_SECRET: `whsec_${'b'.repeat(32)}`,
  WEBSITE_API_KEY: 'c'.repeat(32),
};

it.each(['JWT_SECRET', 'WEBSITE_WEBHOOK_SECRET', 'WEBSITE_API_KEY'])(
  'has no default for %s',
  (name) => {
    expect(() => parseEnvironment({ ...validVariables, [name]: undefined })).toThrow(name);
  },
);

it('removes the trailing slash from PUBLIC_URL', () => {
  expect(parseEnvironment(validVariables).PUBLIC_URL).toBe('https://api.example.com');
});
