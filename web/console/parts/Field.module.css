.field {
  display: grid;
  gap: 4px;
}

.field label {
  font: var(--font-label);
}

.field [aria-invalid='true'] {
  border-color: var(--color-danger);
}

.error {
  color: var(--color-danger);
}
