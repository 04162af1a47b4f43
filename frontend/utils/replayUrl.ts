const YOUTUBE_PAGE_PATTERN =
  /^https:\/\/(?:youtu\.be\/|(?:www\.|m\.)?youtube\.com\/(?:live\/|shorts\/|watch\?(?:.*&)?v=))([\w-]+)/i;

export function isHttpsUrl(url: string): boolean {
  return /^https:\/\//i.test(url);
}

/** Returns the embedded player for a YouTube page's URL, and any other `replayUrl` unchanged. */
export function getPlayerUrl(replayUrl: string): string {
  const videoId = YOUTUBE_PAGE_PATTERN.exec(replayUrl)?.[1];
  if (!videoId) return replayUrl;
  const startSeconds = /[?&]t=(\d+)s?(?:&|$)/.exec(replayUrl)?.[1] ?? 0;
  return `https://www.youtube-nocookie.com/embed/${videoId}?playsinline=1&rel=0&start=${startSeconds}`;
}
