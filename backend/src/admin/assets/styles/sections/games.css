.product-text {
  display: grid;
}

.product-picker .field-error {
  margin: 0 0 8px;
}

.prize-summaries {
  align-items: stretch;
}

.table .badge:not(:first-child) {
  margin-left: 6px;
}

/* A goal's own field shows only while that goal is selected. */
.challenge-form:not(:has([value='viewCrystals']:checked)) [data-goal='viewCrystals'],
.challenge-form:not(:has([value='scoreQuiz']:checked)) [data-goal='scoreQuiz'] {
  display: none;
}

@media (max-width: 720px) {
  .tabs {
    gap: 18px;
  }
}
