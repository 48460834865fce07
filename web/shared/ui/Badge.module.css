.badge {
  display: inline-flex;
  gap: 4px;
  align-items: center;
  width: fit-content;
  border-radius: var(--radius-badge);
  padding: 4px 8px;
  background: var(--tone-soft);
  color: var(--tone);
  font: var(--font-caption);
  overflow-wrap: break-word;
}
