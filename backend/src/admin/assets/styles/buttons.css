.button,
.file-input::file-selector-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 18px;
  border: 1px solid color-mix(in srgb, var(--control-border) 55%, transparent);
  border-radius: var(--control-radius);
  background: var(--surface);
  color: var(--foreground);
  font: 600 0.9375rem / 1.2 var(--text-font);
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.button:hover {
  box-shadow: inset 0 0 0 100px color-mix(in srgb, currentColor 7%, transparent);
}

.button:active {
  scale: 0.98;
}

.button:disabled {
  opacity: 0.45;
  pointer-events: none;
}

.button.submitting {
  opacity: 0.7;
  cursor: progress;
}

.button.primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}

.button.danger {
  color: var(--danger);
}

.button.small {
  gap: 6px;
  min-width: var(--control-height);
  padding: 0 12px;
  font-size: 0.8125rem;
}

.hero .button {
  background: transparent;
  color: var(--on-hero);
}

.hero .button.primary {
  background: var(--accent);
  color: var(--on-accent);
}

@media (pointer: fine) and (min-width: 721px) {
  .button.small,
  .filters a {
    --control-height: 36px;
  }
}
