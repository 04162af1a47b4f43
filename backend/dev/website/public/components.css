.card {
  display: grid;
  gap: 14px;
  padding: 18px;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--surface);
}

.button {
  display: grid;
  place-items: center;
  min-height: 50px;
  padding: 8px 16px;
  border: 0;
  border-radius: var(--control-radius);
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button-secondary {
  background: var(--surface-muted);
  color: var(--foreground);
}

.button-danger {
  background: var(--danger);
}

.action-bar {
  position: sticky;
  bottom: 0;
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 10px;
  margin-inline: -20px;
  padding: 12px 20px;
  border-top: 1px solid var(--border);
  background: var(--background);
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  font-weight: 500;
}

.field input {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--control-border);
  border-radius: var(--control-radius);
  background: var(--background);
  color: inherit;
  font: inherit;
  /* iOS zooms in on a focused field whose text is smaller. */
  font-size: 1rem;
}

.field [aria-invalid] {
  border: 2px solid var(--danger);
}

.field [aria-invalid] + small {
  color: var(--danger);
}

dl {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 8px 16px;
}

dl + dl {
  padding-top: 14px;
  border-top: 1px solid var(--border);
}

dd {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.discount {
  color: var(--success);
}

.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--surface-muted);
}

.icon svg {
  width: 48%;
  height: auto;
  stroke-width: 1.8;
}

.icon-check {
  background: var(--success-surface);
  color: var(--success);
}

.detail-row {
  display: flex;
  align-items: center;
  gap: 12px;
  font-weight: 500;
}

.outcome {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding-block: 16px 12px;
  text-align: center;
  text-wrap: balance;
}

.outcome .icon {
  width: 72px;
}
