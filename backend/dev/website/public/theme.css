@font-face {
  font-family: Fraunces;
  font-weight: 600;
  src: url('fraunces-latin-600-normal.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('inter-latin-wght-normal.woff2');
}

:root {
  color-scheme: light dark;
  --background: #f9f8f5;
  --surface: #ffffff;
  --surface-muted: #f0efea;
  --border: #e4e2da;
  --foreground: #14201d;
  --foreground-muted: #5e6763;
  --primary: #1a332e;
  --on-primary: #ffffff;
  --accent: #d4c19c;
  --success: #1e6b3c;
  --success-surface: #e6f4ea;
  --danger: #b3261e;
  --hero: linear-gradient(135deg, #27493f, #12241f);
  --on-hero: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1715;
    --surface: #172320;
    --surface-muted: #22302c;
    --border: #2b3a36;
    --foreground: #f2f1ec;
    --foreground-muted: #a3b0ab;
    --primary: #d4c19c;
    --on-primary: #14201d;
    --success: #8fd6a6;
    --success-surface: #15301f;
    --danger: #ffb4ab;
  }
}
