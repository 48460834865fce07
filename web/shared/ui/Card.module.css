.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  border: 1px solid var(--color-line);
  border-radius: var(--radius-card);
  padding: var(--gutter);
  background: var(--color-card);
}
