.brand {
  display: inline-flex;
  flex: none;
  gap: 8px;
  align-items: center;
  font: var(--font-heading);
  letter-spacing: -0.01em;
}

.brand img {
  width: 32px;
  height: 32px;
  border-radius: var(--radius-badge);
  padding: 4px;
  background: var(--color-brand);
}
