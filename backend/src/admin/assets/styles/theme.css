/* The colours repeat frontend/constants/theme.ts, because the server and the app share no code. */
:root {
  color-scheme: light dark;

  --background: #f9f8f5;
  --surface: #ffffff;
  --surface-muted: #f0efea;
  --border: #e4e2da;
  --control-border: #8d948f;
  --foreground: #14201d;
  --foreground-muted: #5e6763;
  --primary: #1a332e;
  --on-primary: #ffffff;
  --accent: #d4c19c;
  --on-accent: #14201d;
  --accent-foreground: #7a5f28;
  --accent-surface: #f3ecdd;
  --success: #1e6b3c;
  --success-surface: #e6f4ea;
  --warning: #8a5300;
  --warning-surface: #fff1d6;
  --danger: #b3261e;
  --danger-surface: #fce8e6;
  --focus: var(--primary);

  --hero-start: #27493f;
  --hero-end: #12241f;
  --on-hero: #ffffff;
  --on-hero-muted: #c3cfca;
  --hero-overlay: rgb(255 255 255 / 10%);
  --backdrop: rgb(14 23 21 / 55%);
  --floating-shadow: 0 6px 24px rgb(14 23 21 / 16%);

  --display-font: 'Fraunces', Georgia, serif;
  --text-font: 'Inter Variable', system-ui, sans-serif;

  --control-radius: 10px;
  --card-radius: 16px;
  --hero-radius: 24px;
  --control-height: 44px;
  --gutter: 40px;
  --card-padding: 24px;
  --gap: 20px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1715;
    --surface: #172320;
    --surface-muted: #22302c;
    --border: #2b3a36;
    --control-border: #667570;
    --foreground: #f2f1ec;
    --foreground-muted: #a3b0ab;
    --primary: #d4c19c;
    --on-primary: #14201d;
    --accent-foreground: #d4c19c;
    --accent-surface: #2e2a1e;
    --success: #8fd6a6;
    --success-surface: #15301f;
    --warning: #f2c572;
    --warning-surface: #382a0e;
    --danger: #ffb4ab;
    --danger-surface: #3d1a17;
  }
}

@media (max-width: 720px) {
  :root {
    --gutter: 16px;
    --card-padding: 16px;
    --gap: 16px;
  }
}
