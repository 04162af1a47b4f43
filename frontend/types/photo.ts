export interface Photo {
  url: string;
  /** Displayed while `url` loads, and instead of it if it fails. */
  thumbnailUrl?: string;
  /** Displayed in the full-screen viewer. */
  caption?: string;
}
