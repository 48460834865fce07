.segments {
  display: flex;
  flex-wrap: wrap;
  min-height: var(--size-target);
  border-radius: var(--radius-card);
  padding: 3px;
  background: var(--color-fill);
}

.segments label {
  position: relative;
  display: flex;
  flex: auto;
  gap: 4px;
  align-items: center;
  justify-content: center;
  border: 1px solid transparent;
  border-radius: 9px;
  padding: 0 8px;
  color: var(--color-muted);
  font: var(--font-label);
  white-space: nowrap;
}

.segments label:has(:checked) {
  border-color: var(--color-edge);
  background: var(--color-card);
  color: var(--color-ink);
}

.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}
