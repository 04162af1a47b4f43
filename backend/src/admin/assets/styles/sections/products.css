.totals {
  flex-direction: row;
  padding-block: 16px;
}

.totals > div {
  flex: 1;
}

.totals > div + div {
  padding-left: var(--gap);
  border-left: 1px solid var(--border);
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(120px, 1fr));
  gap: 16px 12px;
}

.photo-grid img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  margin-bottom: 8px;
  border-radius: var(--control-radius);
  background: var(--surface-muted);
  object-fit: cover;
}

.photo-grid .actions {
  justify-content: space-between;
}

.problem-table mark {
  padding: 2px 6px;
  border-radius: 6px;
  box-decoration-break: clone;
}

@media (min-width: 721px) {
  .problem-table td:first-of-type {
    width: 28%;
  }
}

/* At this width the cards that they link to are already in view. */
@media (min-width: 1140px) {
  .jump-link {
    display: none;
  }
}

/* Status, stock and price share one line, so that a narrow viewport shows more rows. */
@media (max-width: 720px) {
  .product-table .table tr {
    grid-template-columns: 1fr auto auto;
    align-items: center;
    gap: 6px 16px;
  }

  .product-table .table th {
    grid-column: 1 / -1;
  }

  .product-table td[data-unit]::after {
    content: attr(data-unit);
  }

  .product-table td:last-child {
    font-weight: 600;
  }
}
