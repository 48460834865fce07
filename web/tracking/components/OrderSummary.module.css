.items {
  margin: 4px 0 -12px;
  border-top: 1px solid var(--color-line);
}

.items summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: var(--size-target);
  padding-top: 4px;
  font: var(--font-strong);
  cursor: pointer;
}

.items summary::-webkit-details-marker {
  display: none;
}

.items[open] summary span {
  rotate: 180deg;
}

.items li {
  display: flex;
  gap: 8px;
  padding-bottom: 12px;
}

.items b {
  flex: none;
  min-width: 2rem;
  color: var(--color-muted);
  font: var(--font-strong);
}
