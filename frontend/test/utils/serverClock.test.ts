import { estimateClockOffsetMs } from '@/utils/serverClock';

it('does not mistake a slow response for a wrong clock', () => {
  expect(estimateClockOffsetMs(100_100, 100_000, 109_000)).toBe(0);
});

it('is positive for a slow device clock', () => {
  expect(estimateClockOffsetMs(160_200, 100_000, 100_200)).toBe(60_000);
});

it('is negative for a fast device clock', () => {
  expect(estimateClockOffsetMs(40_000, 100_000, 100_200)).toBe(-60_000);
});
