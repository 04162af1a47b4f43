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

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--foreground);
  font:
    0.9375rem/1.47 Inter,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
.wordmark,
.total {
  font:
    600 1.25rem/1.2 Fraunces,
    serif;
}

h1 {
  font-size: 1.875rem;
}

a {
  color: inherit;
}

small {
  display: block;
  font-size: 0.8125rem;
  font-weight: 400;
}

small,
.muted {
  color: var(--foreground-muted);
}

header,
main {
  padding-inline: max(20px, 50% - 230px);
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-block: 8px;
  background: linear-gradient(135deg, var(--hero-start), var(--hero-end));
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  color: var(--on-hero);
  outline-color: var(--accent);
  text-decoration: none;
}

.tag {
  padding: 3px 10px;
  border: 1px solid;
  border-radius: 99px;
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 600;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding-top: 24px;
}

footer {
  display: flex;
  justify-content: center;
  padding: 16px;
  color: var(--foreground-muted);
}

footer a {
  padding: 11px 12px;
}
