.skeleton {
  display: grid;
  gap: 12px;
  padding: var(--gutter);
  animation: pulse var(--motion-pulse) infinite alternate;
}

.skeleton span {
  height: 64px;
  border-radius: var(--radius-card);
  background: var(--color-fill);
}

@keyframes pulse {
  from {
    opacity: 0.3;
  }
}
