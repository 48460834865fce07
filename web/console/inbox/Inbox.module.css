.pane {
  display: flex;
  flex-direction: column;
}

.filters {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
  border-bottom: 1px solid var(--color-line);
  padding: 12px;
}

.filters > div {
  grid-column: 1 / -1;
}

.search {
  position: relative;
  display: flex;
  align-items: center;
}

.search > span {
  position: absolute;
  left: 12px;
  color: var(--color-muted);
}

.search input {
  padding-left: 36px;
}

.count {
  border-radius: var(--radius-badge);
  padding: 1px 6px;
  background: var(--color-accent-soft);
  color: var(--color-accent);
  font: var(--font-caption);
}

.list {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow-y: auto;
}

.list > button {
  margin: 12px;
}

.heading {
  padding: 12px var(--gutter) 4px;
  color: var(--color-muted);
  font: var(--font-caption);
}

.row {
  --size-tile: 40px;

  display: flex;
  gap: 12px;
  border-bottom: 1px solid var(--color-line);
  padding: 12px var(--gutter);
  color: inherit;
  text-decoration: none;
}

.row:focus-visible {
  outline-offset: -2px;
}

.row:hover,
.row[aria-current='true'] {
  background: var(--color-fill);
}

.row[aria-current='true'] {
  box-shadow: inset 3px 0 var(--color-accent);
}

.row[data-sounding='true'] {
  background: var(--color-danger-soft);
}

.row[data-sounding='true'] [data-tone] {
  background: var(--color-danger);
  color: var(--color-on-accent);
}

.lines {
  flex: 1;
  min-width: 0;
}

.lines > div {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 22px;
}

.lines > div > :first-child {
  flex: 1;
}

.taker {
  display: flex;
  gap: 2px;
  max-width: 45%;
  color: var(--color-accent);
  font: var(--font-caption);
}
