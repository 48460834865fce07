.row {
  display: flex;
  gap: 12px;
  align-items: center;
}

.title {
  font: var(--font-strong);
}

.detail {
  color: var(--color-muted);
  font: var(--font-detail);
}
