import { createApiBaseUrl } from '@/utils/apiBaseUrl';

it.each(['https://shop.example', 'https://shop.example/', 'https://shop.example/api/v1/'])(
  'normalises %s',
  (serverUrl) => {
    expect(createApiBaseUrl(serverUrl)).toBe('https://shop.example/api/v1');
  },
);

it('names the missing variable', () => {
  expect(() => createApiBaseUrl(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
