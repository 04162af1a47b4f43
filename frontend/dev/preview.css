/* The web stack hides a covered screen with display: none. FlashList then measures every row as
   zero, mounts them all and loses its scroll position. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An empty input computes to Tailwind's placeholder grey, which axe reports as low contrast. */
input,
textarea {
  color: var(--foreground) !important;
}
