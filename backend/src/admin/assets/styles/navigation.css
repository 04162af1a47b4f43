.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 3;
}

.skip-link:not(:focus) {
  clip-path: inset(50%);
}

.sidebar {
  --focus: var(--accent);

  display: flex;
  justify-content: space-between;
  padding: 6px var(--gutter);
  background: var(--hero-end);
  color: var(--on-hero);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--on-hero);
  text-decoration: none;
}

.brand-name {
  font: 600 1.3125rem / 1.1 var(--display-font);
}

.brand .overline {
  display: block;
  color: var(--accent);
}

.menu {
  flex-direction: column;
  justify-content: space-between;
  gap: 16px;
  margin: 0;
  border: 0;
  background: var(--hero-end);
  color: var(--on-hero-muted);
}

.menu a,
.menu-button,
.menu-account button {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height);
  padding: 0 13px;
  border-radius: var(--control-radius);
  font-weight: 500;
  text-decoration: none;
}

.menu li + li {
  margin-top: 2px;
}

.menu-button,
.menu :is(a, button):is(:hover, :active) {
  background: var(--hero-overlay);
  color: var(--on-hero);
}

.menu li a[aria-current] {
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
}

.menu-account {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 10px;
  padding: 16px 0 0 4px;
  border-top: 1px solid var(--hero-overlay);
  color: var(--on-hero);
  font-weight: 500;
}

.tabs {
  display: flex;
  gap: 24px;
  overflow-x: auto;
  box-shadow: inset 0 -1px var(--border);
}

.tabs a {
  display: grid;
  flex: none;
  place-items: center;
  min-width: var(--control-height);
  min-height: var(--control-height);
  color: var(--foreground-muted);
  font-weight: 500;
  text-decoration: none;
  outline-offset: -2px;
}

.tabs a:is(:hover, [aria-current]) {
  color: var(--foreground);
}

.tabs a[aria-current] {
  box-shadow: inset 0 -2px var(--primary);
}

@media (max-width: 1023px) {
  .menu:popover-open {
    display: flex;
    inset: 0 0 0 auto;
    width: min(300px, 82vw);
    height: 100dvh;
    padding: 16px;
  }

  .menu::backdrop {
    background: var(--backdrop);
  }
}

@media (min-width: 1024px) {
  body:has(.sidebar) {
    display: grid;
    grid-template-columns: 232px minmax(0, 1fr);
  }

  /* Fills the column behind the sidebar for the height of the page. */
  body:has(.sidebar)::before {
    content: '';
    grid-area: 1 / 1;
    background: var(--hero-end);
  }

  .sidebar {
    grid-area: 1 / 1;
    position: sticky;
    top: 0;
    flex-direction: column;
    gap: 28px;
    height: 100vh;
    padding: 28px 16px 16px;
    overflow-y: auto;
  }

  .menu {
    position: static;
    display: flex;
    flex: 1;
    width: auto;
    padding: 0;
    overflow: visible;
  }

  .menu-button {
    display: none;
  }
}
