import { zBackupItem } from '@/api/generated/validators/zod.gen';

it('accepts notes of as many emoji as the server allows', () => {
  const notes = '💎'.repeat(2000);

  expect(zBackupItem.shape.notes.parse(notes)).toBe(notes);
});

it('rejects an identifier that exceeds its maximum length', () => {
  expect(zBackupItem.shape.crystalId.safeParse('a'.repeat(61)).success).toBe(false);
});
