.banner {
  display: flex;
  gap: 12px;
  border-radius: var(--radius-card);
  padding: 12px;
  background: var(--tone-soft);
  color: var(--tone);
}

.words {
  display: grid;
  flex: 1;
  gap: 2px;
  color: var(--color-ink);
  font: var(--font-detail);
}

.words strong {
  font: var(--font-label);
}
