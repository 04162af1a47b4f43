.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.toolbar.spread {
  justify-content: space-between;
}

.search {
  flex: 0 1 360px;
  scroll-margin-top: 200px;
}

.search button {
  display: grid;
  place-items: center;
  width: var(--control-height);
  height: var(--control-height);
  color: var(--foreground-muted);
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.filters a {
  display: flex;
  flex: none;
  align-items: center;
  min-height: var(--control-height);
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: var(--hero-radius);
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
}

.filters a:hover {
  border-color: var(--control-border);
}

.filters a[aria-current] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

/* These reach the edges of their card. */
.card > :is(.table, .rows, .pager) {
  width: calc(100% + 2 * var(--card-padding));
  margin: 0 calc(-1 * var(--card-padding)) calc(-1 * var(--gap));
  border-top: 1px solid var(--border);
}

.card > :is(.table, .rows):first-child {
  margin-top: calc(-1 * var(--card-padding));
  border-top: 0;
}

.card > :is(.table, .rows, .pager):last-child {
  margin-bottom: calc(-1 * var(--card-padding));
}

.rows > li,
.pager {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px var(--card-padding);
}

.rows > li + li {
  border-top: 1px solid var(--border);
}

.row-body {
  flex: 1;
  min-width: 0;
  font-weight: 500;
}

/* A link that covers its whole row. Other controls in the row stay above it. */
.row-link {
  text-decoration: none;
}

.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

:is(tr, li):has(.row-link),
:is(tr, li):has(.row-link) :is(a:not(.row-link), button, code) {
  position: relative;
}

:is(tr, li):has(.row-link:is(:hover, :active)) {
  background: var(--background);
}

.pager {
  justify-content: end;
  gap: 8px;
}

.pager .caption {
  flex: 1;
}

.facts {
  display: grid;
  grid-template-columns: max-content 1fr;
  align-items: center;
  gap: 10px 24px;
}

.facts dt {
  color: var(--foreground-muted);
}

.facts dd {
  text-align: right;
}

.numeric {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

@media (max-width: 720px) {
  .search {
    flex-grow: 1;
  }

  .filters {
    flex-wrap: nowrap;
    margin: -4px calc(-1 * var(--gutter));
    padding: 4px var(--gutter);
    overflow-x: auto;
    scrollbar-width: none;
  }
}

@media (max-width: 359px) {
  .rows .thumbnail {
    display: none;
  }
}
