.steps li {
  position: relative;
  display: flex;
  gap: 12px;
  align-items: flex-start;
  overflow-wrap: normal;
}

.steps li:not(:last-child) {
  padding-bottom: 16px;
}

.steps li:not(:last-child)::before {
  content: '';
  position: absolute;
  inset: 22px auto 0 10px;
  width: 2px;
  background: var(--rail, var(--color-accent));
}

.steps [aria-current] {
  --rail: var(--color-line);
  font: var(--font-strong);
}

.later {
  --rail: var(--color-line);
  color: var(--color-muted);
}

.steps time {
  flex: none;
  margin-left: auto;
  color: var(--color-muted);
  font: var(--font-detail);
  font-variant-numeric: tabular-nums;
}

.dot {
  display: grid;
  flex: none;
  place-items: center;
  width: 22px;
  height: 22px;
  border: 2px solid var(--color-edge);
  border-radius: 50%;
  color: var(--color-on-accent);
}

.done {
  composes: dot;
  border: 0;
  background: var(--color-accent);
}

.stopped {
  composes: dot;
  border: 0;
  background: var(--color-muted);
}

.now {
  composes: dot;
  border-color: var(--color-accent);
  padding: 4px;
  background: var(--color-accent) content-box;
}
