.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.field {
  display: grid;
  gap: 6px;
  font: var(--font-label);
}

.picker {
  display: flex;
  justify-content: center;
}

.picker label {
  position: relative;
  display: grid;
  flex: 0 1 var(--size-action);
  place-items: center;
  height: var(--size-action);
  color: var(--color-edge);
  transition: scale var(--motion-quick);
}

.picker label:active {
  scale: 0.88;
}

.picker [data-lit='true'] svg,
.given svg {
  fill: var(--color-star);
  stroke: var(--color-star);
  stroke-width: 20px;
}

.picker input {
  position: absolute;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: var(--radius-card);
  appearance: none;
  cursor: pointer;
}

.meaning {
  color: var(--color-muted);
  font: var(--font-label);
  text-align: center;
}

.given {
  display: flex;
  gap: 4px;
}

.feedback {
  border-radius: var(--radius-badge);
  padding: 12px;
  background: var(--color-fill);
  white-space: pre-wrap;
}
