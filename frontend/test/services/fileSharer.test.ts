import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { expoFileSharer } from '@/services/fileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares an image with the PNG type of each platform', async () => {
  await expoFileSharer.sharePngImage('file:///cache/card.png');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/card.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

it('shares CSV text as a named file in the cache directory', async () => {
  await expoFileSharer.shareCsvText('collection.csv', 'Name\r\nAmethyst');

  expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}collection.csv`, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

it('replaces an earlier CSV file of the same name', async () => {
  await expoFileSharer.shareCsvText('collection.csv', 'Name\r\nAmethyst');

  await expoFileSharer.shareCsvText('collection.csv', 'Name\r\nJet');

  expect(await new File(Paths.cache, 'collection.csv').text()).toBe('Name\r\nJet');
});
