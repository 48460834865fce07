.status {
  display: grid;
  gap: 2px;
}

.status h1 {
  font: var(--font-heading);
}

.figure {
  color: var(--tone);
  font: var(--font-display);
  font-variant-numeric: tabular-nums;
  letter-spacing: -0.02em;
}

.detail {
  color: var(--color-muted);
}

.bar {
  display: flex;
  gap: 4px;
  margin: 12px 0 4px;
}

.bar span {
  flex: 1;
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--color-line);
}

.bar [data-done='true'] {
  background: var(--color-accent);
}

.bar [data-now='true']::before {
  content: '';
  display: block;
  height: 100%;
  border-radius: inherit;
  background: var(--color-accent);
  translate: -50%;
  animation: advance var(--motion-pulse) ease-out;
}

@keyframes advance {
  from {
    translate: -100%;
  }
}
