.hero .actions {
  margin-top: 14px;
}

.columns {
  align-items: stretch;
}

.usage-form {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: end;
  gap: 8px;
}

.card .figure {
  margin-right: 4px;
  color: var(--foreground);
}

.chart {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 6px 10px;
}

.chart svg {
  width: 100%;
  height: 140px;
  overflow: visible;
}

.chart line {
  stroke: var(--border);
  vector-effect: non-scaling-stroke;
}

.chart rect {
  fill: var(--primary);
}

/* The last bar is today's, which is still growing. */
.chart rect:is(:last-of-type, :hover) {
  opacity: 0.55;
}

.chart-scale,
.chart-dates {
  display: flex;
  justify-content: space-between;
}

.chart-scale {
  flex-direction: column;
  margin-block: -0.75em;
  text-align: right;
}

.chart-dates {
  grid-column: 2;
}
