.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: var(--gutter);
}

.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px 20px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  > * {
    flex: auto;
  }
}

.action {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  justify-content: center;
  min-height: 36px;
  border: 1px solid var(--color-edge);
  border-radius: var(--radius-badge);
  padding: 0 12px;
  background: var(--color-card);
  color: var(--color-accent);
  font: var(--font-label);
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;

  &:hover {
    background: var(--color-accent-soft);
  }

  &:active,
  &[aria-busy='true'] {
    opacity: 0.7;
  }

  &.primary {
    border-color: transparent;
    background: var(--color-accent);
    color: var(--color-on-accent);
  }

  &.plain {
    min-height: 24px;
    border: 0;
    padding: 0 4px;
  }

  &:disabled {
    background: none;
    color: var(--color-muted);
    cursor: default;
  }
}

.copyable {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  margin: 1px 0;
  border: 0;
  border-radius: 6px;
  padding: 2px 6px;
  background: var(--color-accent-soft);
  color: var(--color-accent);
  font: var(--font-label);
  font-variant-numeric: tabular-nums;
  cursor: copy;

  &:active {
    opacity: 0.7;
  }
}

.setting {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}

.field {
  display: grid;
  gap: 4px;

  input {
    min-height: 36px;
    border-radius: var(--radius-badge);
    padding: 0 8px;
    font: inherit;
  }
}

[role='switch'] {
  flex: none;
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, var(--color-card) 8.5px, transparent 9.5px) left / 24px
    no-repeat var(--color-edge);
  appearance: none;
  cursor: pointer;
  transition: background var(--motion-quick);

  &:checked {
    background-color: var(--color-accent);
    background-position: right;
  }
}

.choice {
  display: flex;
  border-radius: var(--radius-badge);
  padding: 2px;
  background: var(--color-fill);

  label {
    position: relative;
    border-radius: 6px;
    padding: 4px 12px;
    color: var(--color-muted);
    font: var(--font-label);
  }

  label:has(:checked) {
    background: var(--color-accent);
    color: var(--color-on-accent);
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}

.logins {
  display: grid;
  grid-template-columns: 1fr auto auto;
  gap: 8px;

  li {
    display: grid;
    grid-column: 1 / -1;
    grid-template-columns: subgrid;
    place-items: center start;
  }
}
