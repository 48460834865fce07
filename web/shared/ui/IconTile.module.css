.tile {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: var(--size-tile);
  height: var(--size-tile);
  border-radius: var(--radius-card);
  background: var(--tone-soft);
  color: var(--tone);
}

.large {
  composes: tile;
  width: 64px;
  height: 64px;
  border-radius: var(--radius-sheet);
}
