import { getPlayerUrl } from '@/utils/replayUrl';

const EMBED_URL = 'https://www.youtube-nocookie.com/embed/aB3_x-9QzLk?playsinline=1&rel=0';

it.each([
  'https://www.youtube.com/watch?v=aB3_x-9QzLk',
  'https://m.youtube.com/watch?app=desktop&v=aB3_x-9QzLk',
  'https://youtube.com/live/aB3_x-9QzLk?si=share',
  'https://youtu.be/aB3_x-9QzLk',
])('plays %s in the embedded player', (replayUrl) => {
  expect(getPlayerUrl(replayUrl)).toBe(`${EMBED_URL}&start=0`);
});

it('keeps the start time of a shared link', () => {
  expect(getPlayerUrl('https://youtu.be/aB3_x-9QzLk?t=95')).toBe(`${EMBED_URL}&start=95`);
});

it.each([
  'https://video.example/replays/1',
  'https://youtube.com.example/watch?v=aB3_x-9QzLk',
  'https://www.youtube.com/@fernstone/streams',
])('leaves %s unchanged', (replayUrl) => {
  expect(getPlayerUrl(replayUrl)).toBe(replayUrl);
});
