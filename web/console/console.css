/* A desk with a mouse shows more at once than a gloved thumb could use. */
@media (pointer: fine) {
  body {
    --size-target: 36px;
    --font-body: var(--font-detail);
    --font-strong: var(--font-label);
  }

  select,
  input {
    padding-block: 6px;
  }
}

/* The browser's own arrow touches the rounded edge, so two half squares draw one. */
select {
  padding-right: 28px;
  background-image:
    linear-gradient(45deg, transparent 50%, currentColor 50%),
    linear-gradient(-45deg, transparent 50%, currentColor 50%);
  background-position:
    right 17px center,
    right 12px center;
  background-repeat: no-repeat;
  background-size: 5px 5px;
  text-overflow: ellipsis;
  appearance: none;
}

.quiet {
  color: var(--color-muted);
}

.small {
  color: var(--color-muted);
  font: var(--font-caption);
  font-weight: 400;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.one-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

time {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

kbd {
  display: inline-block;
  min-width: 22px;
  border: 1px solid var(--color-line);
  border-radius: 6px;
  padding: 2px 5px;
  background: var(--color-fill);
  font: var(--font-caption);
  text-align: center;
}
