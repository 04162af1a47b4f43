.date-tile {
  display: grid;
  flex: none;
  place-content: center;
  width: 48px;
  height: 48px;
  border-radius: var(--control-radius);
  background: var(--accent-surface);
  font: 600 1.1875rem / 1.1 var(--display-font);
  text-align: center;
}

.date-tile .overline {
  font-family: var(--text-font);
}

.session-time {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 8px;
  margin-right: 8px;
  font-size: 0.875rem;
}

.product-facts {
  display: block;
}

.unavailable {
  color: var(--danger);
  font-weight: 600;
}

.picker {
  scroll-margin-top: -88px;
}

.picker .choices:has(*),
.field-help:has(*) + .choices {
  margin-top: 8px;
}

.picker .choices {
  gap: 4px;
}

.picker .thumbnail {
  width: 36px;
  height: 36px;
}

.picker.collapsed:has(:checked) .choice:not(:has(:checked)) {
  display: none;
}

.picker [aria-busy='true'] {
  opacity: 0.7;
}

.price-fields {
  display: grid;
  grid-template-columns: 2fr 1fr;
  gap: 12px;
}

.reservation-form .primary {
  min-height: 52px;
  font-size: 1rem;
}

.reservation-rows > li {
  flex-wrap: wrap;
  row-gap: 8px;
}

.reservation-code {
  display: flex;
  flex-basis: 100%;
  align-items: center;
  gap: 8px;
  padding-left: 56px;
  white-space: nowrap;
}

.reservation-code .copyable {
  flex: 1;
  justify-content: space-between;
}

@media (max-width: 720px) {
  .page-header:has(.session-time) {
    row-gap: 4px;
    margin-bottom: -10px;
  }

  .page-header .actions:has(.session-time) {
    flex-basis: 100%;
  }
}

@media (max-width: 359px) {
  .date-tile {
    display: none;
  }

  .reservation-code {
    padding-left: 0;
  }
}
