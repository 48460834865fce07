.composer {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  border-top: 1px solid var(--color-line);
  padding: 12px var(--gutter);
}

.composer textarea {
  min-height: 4.25rem;
  max-height: 30dvh;
  field-sizing: content;
  resize: none;
}

.composer[data-kind='note'] textarea {
  background: var(--color-warning-soft);
}

.composer select {
  flex: 1;
  width: 0;
  max-width: 8.5rem;
  border-color: transparent;
  background-color: var(--color-page);
  color: var(--color-muted);
}

.send {
  margin-left: auto;
}

@container (width < 23rem) {
  .composer select {
    display: none;
  }
}
