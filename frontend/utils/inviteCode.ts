const FORMATTED_CODE_PATTERN = /\b[A-Z\d]{4}-[A-Z\d]{4}\b/;

/** "ABCD-2345" */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`;
}

export function formatInvitation(inviteCode: string): string {
  return `Join my leaderboard in the Fernstone app! Go to Me, then Friends, and enter my code: ${formatInviteCode(inviteCode)}`;
}

/** Returns the code in a pasted invitation, or else `text` for the server to normalise. */
export function extractInviteCode(text: string): string {
  return FORMATTED_CODE_PATTERN.exec(text)?.[0] ?? text.trim();
}
