.table {
  width: 100%;
  border-collapse: collapse;
}

.table :is(th, td) {
  text-align: left;
}

.table td {
  font-size: 0.875rem;
}

.table tbody th {
  font-weight: 500;
}

.table tbody th a:not(:hover) {
  text-decoration: none;
}

.table tbody tr + tr {
  border-top: 1px solid var(--border);
}

.table .numeric {
  text-align: right;
}

@media (min-width: 721px) {
  .table :is(th, td) {
    padding: 12px;
  }

  .table :is(th, td):first-child {
    padding-left: var(--card-padding);
  }

  .table :is(th, td):last-child {
    padding-right: var(--card-padding);
  }

  .table thead th {
    padding-block: 10px;
    border-bottom: 1px solid var(--border);
    background: color-mix(in srgb, var(--surface-muted) 50%, var(--surface));
    color: var(--foreground-muted);
    font-size: 0.8125rem;
    font-weight: 500;
    white-space: nowrap;
  }

  .table .actions {
    flex-wrap: nowrap;
    justify-content: end;
  }
}

/* Each row becomes a card, and each cell shows its own label. */
@media (max-width: 720px) {
  .table,
  .table tbody {
    display: block;
  }

  .table tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 6px;
    padding: 14px var(--card-padding);
  }

  .table tbody th {
    margin-bottom: 2px;
    font-weight: 600;
  }

  .table td[data-label] {
    display: flex;
    align-items: center;
    gap: 8px;
    text-align: right;
  }

  .table td[data-label]::before {
    content: attr(data-label);
    flex: none;
    margin-right: auto;
    color: var(--foreground-muted);
    font-size: 0.8125rem;
    font-variant-numeric: normal;
  }

  .table thead,
  .table tr td:empty {
    display: none;
  }
}
