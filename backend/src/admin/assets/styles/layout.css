.page,
.stack,
.card {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
  min-width: 0;
}

.page {
  width: 100%;
  max-width: 1240px;
  margin-inline: auto;
  padding: min(var(--gutter), 32px) var(--gutter) 56px;
}

.page-header,
.page-title,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.page-header {
  align-items: end;
  justify-content: space-between;
  gap: 12px 24px;
}

.page-title {
  gap: 2px 12px;
  margin-bottom: 2px;
}

.actions:not(:has(*)) {
  display: none;
}

.back-link,
.card-link {
  display: flex;
  flex: none;
  align-items: center;
  gap: 2px;
  width: fit-content;
  min-height: var(--control-height);
  margin-block: -10px;
  color: var(--accent-foreground);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration-color: transparent;
}

.back-link {
  margin: -14px 0 -6px -4px;
}

.narrow {
  max-width: 760px;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--gap);
}

.card {
  padding: var(--card-padding);
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--surface);
  overflow: clip;
}

.card-header {
  display: flex;
  align-items: start;
  justify-content: space-between;
  gap: 16px;
}

.hero {
  --focus: var(--accent);
  --foreground-muted: var(--on-hero-muted);
  --accent-foreground: var(--accent);

  display: grid;
  gap: 6px;
  padding: calc(var(--card-padding) + 4px);
  border-radius: var(--hero-radius);
  background:
    url('../images/motif.svg') right 3% top 18px / auto min(76%, 23vw, 170px) no-repeat,
    linear-gradient(135deg, var(--hero-start), var(--hero-end));
  color: var(--on-hero);
}

.media {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 0;
}

.thumbnail,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
}

.thumbnail {
  width: 44px;
  height: 44px;
  border-radius: var(--control-radius);
  background: var(--accent-surface);
  color: var(--accent-foreground);
  object-fit: cover;
}

.avatar {
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  font: 600 1rem var(--display-font);
}

.avatar::before {
  content: attr(data-initial);
}

.guest-page {
  display: grid;
  grid-template-columns: minmax(0, 420px);
  place-content: center;
  gap: 28px;
  min-height: 100dvh;
  padding: 32px 16px;
  background:
    url('../images/motif.svg') right 3vw bottom 3vw / min(22vw, 260px) no-repeat,
    var(--hero-end);
}

.guest-page .brand {
  justify-content: center;
}

.guest-page .brand-name {
  font-size: 2rem;
}

.guest-page .card {
  padding: 28px;
  border-radius: var(--hero-radius);
}

@media (min-width: 1140px) {
  .columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .columns.with-aside {
    grid-template-columns: minmax(0, 1fr) 340px;
  }
}
