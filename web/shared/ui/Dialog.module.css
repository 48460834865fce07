.dialog[open] {
  display: grid;
  gap: 12px;
  width: 26rem;
  max-width: calc(100% - 2 * var(--gutter));
  border: 1px solid var(--color-line);
  border-radius: var(--radius-sheet);
  padding: 20px;
  background: var(--color-card);
  color: inherit;
}

.dialog::backdrop {
  background: var(--color-scrim);
}

.dialog h2 {
  font: var(--font-heading);
}
