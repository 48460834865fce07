.card {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  align-items: center;
  border-radius: var(--radius-card);
  padding: var(--gutter);
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.words {
  flex: 1 1 6rem;
  font: var(--font-detail);
}

.pin {
  margin-right: -0.12em;
  font: var(--font-display);
  font-size: clamp(2.25rem, 11.5vw, 2.75rem);
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.12em;
  white-space: nowrap;
}
