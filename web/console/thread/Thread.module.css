/* A reversed column stays at its newest message unless the agent has scrolled up. */
.thread {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
}

.thread:focus-visible {
  outline-offset: -2px;
}

.thread ol {
  display: grid;
  gap: 12px;
  margin-bottom: auto;
  padding: var(--gutter);
}

.entry {
  display: grid;
  gap: 4px;
  justify-items: start;
}

.entry[data-from='agent'],
.entry[data-from='note'] {
  justify-items: end;
}

.entry[data-from='trail'] {
  justify-items: center;
  text-align: center;
}

.bubble {
  max-width: min(85%, 36rem);
  border: 1px solid transparent;
  border-radius: var(--radius-sheet) var(--radius-sheet) var(--radius-sheet) 4px;
  padding: 8px 12px;
  background: var(--color-fill);
  white-space: pre-wrap;
}

[data-from='system'] > .bubble {
  border-color: var(--color-line);
  background: none;
}

:is([data-from='agent'], [data-from='note']) > .bubble {
  border-radius: var(--radius-sheet) var(--radius-sheet) 4px;
}

[data-from='agent'] > .bubble {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

[data-from='note'] > .bubble {
  background: var(--color-warning-soft);
}
