.empty {
  display: grid;
  gap: 8px;
  place-content: center;
  place-items: center;
  max-width: 20rem;
  height: 100%;
  margin: auto;
  padding: var(--gutter);
  color: var(--color-muted);
  text-align: center;
}

code {
  border-radius: 6px;
  padding: 2px 6px;
  background: var(--color-accent-soft);
  color: var(--color-accent);
  font: var(--font-caption);

  &[data-state='delivered'],
  &[data-state='done'] {
    background: var(--color-success-soft);
    color: var(--color-success);
  }

  &[data-state='offered'],
  &[data-state='pending'] {
    background: var(--color-warning-soft);
    color: var(--color-warning);
  }

  &[data-state='failed'],
  &[data-state='emergency'] {
    background: var(--color-danger-soft);
    color: var(--color-danger);
  }

  &[data-state='cancelled'],
  &[data-state='closed'] {
    background: var(--color-fill);
    color: var(--color-muted);
  }
}

.messages {
  li {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr) auto;
    gap: 0 12px;
    border-bottom: 1px solid var(--color-line);
    padding: 10px var(--gutter);
    animation: arrive 2s;
  }

  .tile {
    display: grid;
    grid-row: span 2;
    place-items: center;
    width: 36px;
    height: 36px;
    border-radius: var(--radius-badge);
    background: var(--color-fill);
    color: var(--color-accent);
  }

  time,
  p {
    color: var(--color-muted);
  }

  time {
    font-size: 0.75rem;
    font-variant-numeric: tabular-nums;
  }

  p {
    grid-column: span 2;
  }

  .copyable {
    font: var(--font-subheading);
    letter-spacing: 0.08em;
  }
}

@keyframes arrive {
  from {
    background: var(--color-warning-soft);
  }
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
}

th {
  position: sticky;
  top: 0;
  background: var(--color-card);
  color: var(--color-muted);
  font: var(--font-caption);
  text-align: left;
}

td {
  border-top: 1px solid var(--color-line);
}

th,
td {
  padding: 6px 4px;

  &:first-child {
    padding-left: var(--gutter);
  }
}

.row-actions {
  display: flex;
  flex-wrap: wrap;
  margin-left: -4px;

  .action {
    font-size: inherit;
  }
}
