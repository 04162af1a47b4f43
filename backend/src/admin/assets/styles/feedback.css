.tone-neutral {
  background: var(--surface-muted);
  color: var(--foreground-muted);
}

.tone-accent {
  background: var(--accent-surface);
  color: var(--accent-foreground);
}

.tone-success {
  background: var(--success-surface);
  color: var(--success);
}

.tone-warning {
  background: var(--warning-surface);
  color: var(--warning);
}

.tone-danger {
  background: var(--danger-surface);
  color: var(--danger);
}

.badge {
  display: inline-block;
  flex: none;
  padding: 3px 10px;
  border-radius: var(--hero-radius);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, currentColor 20%, transparent);
  border-radius: var(--control-radius);
  font-weight: 500;
}

.notice-body {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
}

.copyable {
  display: inline-flex;
  align-items: center;
  gap: 10px;
}

.copyable code {
  color: var(--foreground);
  font: 600 0.9375rem var(--text-font);
  letter-spacing: 0.08em;
  white-space: nowrap;
  user-select: all;
}

.empty-state {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 24px 16px;
  text-align: center;
}

.empty-state.card {
  flex: none;
  padding-block: 64px;
}

.empty-state > .icon {
  margin-bottom: 8px;
  padding: 14px;
  border-radius: 50%;
  background: var(--accent-surface);
  color: var(--accent-foreground);
  font-size: 1.25rem;
}

.empty-state p {
  max-width: 44ch;
}

.empty-state-heading {
  font: 600 1.0625rem / 1.3 var(--display-font);
}

.empty-state .button {
  margin-top: 12px;
}

.dialog {
  width: 420px;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: var(--hero-radius);
  background: var(--surface);
  box-shadow: var(--floating-shadow);
  color: inherit;
}

.dialog::backdrop {
  background: var(--backdrop);
}

.dialog .button {
  flex: 1;
}
