.entry-form textarea {
  field-sizing: content;
}

.entry-form textarea:not([rows='2']) {
  min-height: 5lh;
}

.entry-form input[type='color'] {
  height: var(--control-height);
  padding: 3px 5px;
  cursor: pointer;
}

.entry-form ::-webkit-color-swatch {
  border: 0;
  border-radius: 6px;
}

.field-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.repeated-row {
  display: grid;
  gap: 12px var(--gap);
}

:not(.card-header) + .repeated-row {
  padding-top: var(--gap);
  border-top: 1px solid var(--border);
}

.photo-rows > li {
  gap: var(--gap);
}

.photo-rows .thumbnail {
  width: clamp(88px, 12vw, 128px);
  height: auto;
  aspect-ratio: 1;
}

.photo-rows .actions {
  margin-top: 10px;
}

.photo-preview {
  width: 100%;
  border-radius: var(--card-radius);
}

@media (min-width: 721px) {
  .repeated-row {
    grid-template-columns: 200px minmax(0, 1fr);
  }
}

/* Each card's heading sits in a margin beside its fields. */
@media (min-width: 1140px) {
  .entry-form .card {
    position: relative;
    padding-left: 280px;
  }

  .entry-form .card-header {
    position: absolute;
    left: var(--card-padding);
    width: 220px;
  }
}
