.recentre {
  position: absolute;
  top: 12px;
  right: 12px;
  border-radius: var(--radius-card);
  background: var(--color-card);
}
