import { extractInviteCode, formatInvitation } from '@/utils/inviteCode';

it('extracts the code from a pasted invitation', () => {
  expect(extractInviteCode(formatInvitation('ABCD2345'))).toBe('ABCD-2345');
});

it('only trims a typed code', () => {
  expect(extractInviteCode(' abcd 2345\n')).toBe('abcd 2345');
});
