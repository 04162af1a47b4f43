.field {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.field > :is(label:not(.choice), legend) {
  margin-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

.field-help p {
  margin-top: 6px;
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 500;
}

.field-error .icon {
  margin-top: 2px;
}

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 250px), 1fr));
  gap: var(--gap);
}

.control {
  position: relative;
  display: flex;
  align-items: center;
  border: 1px solid var(--control-border);
  border-radius: var(--control-radius);
  background: var(--surface);
}

.control:has([aria-invalid]) {
  --focus: var(--danger);

  border-color: var(--danger);
}

.control:focus-within {
  outline: 2px solid var(--focus);
  outline-offset: -1px;
}

.control :is(input, select, textarea) {
  flex: 1;
  width: 100%;
  min-width: 0;
  min-height: var(--control-height);
  padding: 9px 12px;
  border: 0;
  border-radius: inherit;
  background: var(--surface);
  /* iOS zooms in on a focused field whose text is under 16px. */
  font-size: 1rem;
  text-overflow: ellipsis;
  outline: none;
}

.control ::placeholder {
  color: var(--foreground-muted);
}

.control textarea {
  resize: vertical;
}

.control select {
  padding-right: 40px;
  appearance: none;
}

.control select + .icon {
  position: absolute;
  right: 12px;
  pointer-events: none;
}

.control-affix {
  flex: none;
  color: var(--foreground-muted);
}

.control-affix:first-child {
  padding-left: 12px;
}

.control-affix:last-child {
  padding-right: 12px;
}

.control .control-affix + input {
  padding-left: 4px;
}

.choices {
  display: grid;
  gap: 8px;
}

.choices.inline {
  display: flex;
  flex-wrap: wrap;
}

.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--control-height);
  font-weight: 500;
  cursor: pointer;
}

.choices .choice {
  padding: 8px 14px 8px 12px;
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
}

.choices .choice:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-surface);
}

.choice input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--primary);
}

.choice .caption {
  display: block;
}

.file-input {
  width: 100%;
  padding: 12px;
  border: 1px dashed var(--control-border);
  border-radius: var(--control-radius);
  background: var(--background);
}

.file-input[aria-invalid] {
  border-color: var(--danger);
}

.file-input::file-selector-button {
  margin-right: 12px;
}

/* Keeps a long form's buttons in view. */
.form-footer {
  position: sticky;
  bottom: 0;
  display: flex;
  gap: 8px;
  margin-top: -12px;
  padding-block: 12px;
  background: var(--background);
}

.card .form-footer {
  margin-bottom: -12px;
  background: var(--surface);
}

@media (max-width: 720px) {
  .form-footer .primary {
    flex: 1;
  }
}
