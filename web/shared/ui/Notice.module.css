.notice {
  display: grid;
  flex: 1;
  gap: 16px;
  place-content: center;
  justify-items: center;
  padding: 24px var(--gutter);
  text-align: center;
}

.words {
  display: grid;
  gap: 8px;
  max-width: 22rem;
  text-wrap: pretty;
}

.words p {
  color: var(--color-muted);
}
