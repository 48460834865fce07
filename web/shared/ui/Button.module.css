.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: var(--size-target);
  border: 1px solid transparent;
  border-radius: var(--radius-card);
  padding: 8px 16px;
  background: none;
  font: var(--font-strong);
  overflow-wrap: break-word;
  cursor: pointer;
  transition: opacity var(--motion-quick);
}

.button:active {
  opacity: 0.7;
}

.button:disabled {
  cursor: default;
}

.button:disabled:not([aria-busy='true']) {
  opacity: 0.4;
}

.primary {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.secondary {
  background: var(--color-fill);
  color: var(--color-accent);
}

.outline {
  border-color: var(--color-edge);
}

.plain {
  color: var(--color-accent);
}

.danger {
  background: var(--color-danger);
  color: var(--color-on-accent);
}

.dangerSoft {
  background: var(--color-danger-soft);
  color: var(--color-danger);
}

@media (hover: hover) {
  .button:hover:enabled {
    border-color: currentColor;
  }
}

.spinner {
  flex: none;
  width: 20px;
  height: 20px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin var(--motion-pulse) linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
