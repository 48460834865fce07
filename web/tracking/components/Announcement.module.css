.region {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 2;
  max-width: 26rem;
  margin: 0 auto;
}

.toast {
  display: flex;
  gap: 12px;
  align-items: center;
  border-radius: var(--radius-card);
  padding: 8px 4px 8px 16px;
  background: var(--color-ink);
  color: var(--color-page);
  font: var(--font-label);
  animation: drop var(--motion-settle) ease-out;
}

.toast p {
  display: -webkit-box;
  flex: 1;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.toast button {
  display: grid;
  place-items: center;
  width: var(--size-target);
  height: var(--size-target);
  border: 0;
  border-radius: var(--radius-card);
  background: none;
  outline-color: currentColor;
  outline-offset: -4px;
  cursor: pointer;
}

.toast button:active {
  opacity: 0.6;
}

@keyframes drop {
  from {
    translate: 0 -120%;
  }
}
