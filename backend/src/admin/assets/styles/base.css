*,
*::before,
*::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

html {
  -webkit-text-size-adjust: 100%;
  scroll-padding-block: 96px;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--foreground);
  font: 0.9375rem / 1.47 var(--text-font);
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure,
fieldset,
legend {
  margin: 0;
  padding: 0;
  border: 0;
}

ul,
ol {
  list-style: none;
}

h1,
h2,
h3 {
  font: 600 1.0625rem / 1.25 var(--display-font);
}

h1 {
  font-size: clamp(1.5rem, 1.2rem + 1.4vw, 1.875rem);
}

h2 {
  font-size: 1.25rem;
}

strong {
  font-weight: 600;
}

a {
  color: inherit;
  text-decoration-color: var(--accent);
  text-underline-offset: 3px;
}

a:hover {
  text-decoration-color: currentColor;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

.icon {
  display: inline-flex;
  flex: none;
}

.icon svg {
  width: 1.2em;
  height: 1.2em;
  stroke-width: 1.8;
}

.muted,
.caption {
  color: var(--foreground-muted);
  font-weight: 400;
}

.caption {
  font-size: 0.8125rem;
}

.overline {
  color: var(--accent-foreground);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.figure {
  font: 600 1.875rem / 1.2 var(--display-font);
}

.nowrap {
  white-space: nowrap;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
