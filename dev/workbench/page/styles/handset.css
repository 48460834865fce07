.handset {
  --bezel: 9px;
  --screen-width: 390px;

  position: relative;
  display: flex;
  flex-direction: column;
  justify-self: center;
  width: min(var(--screen-width) + 2 * var(--bezel), 100%);
  height: clamp(560px, 100dvh - 76px, 844px + 2 * var(--bezel));
  overflow: hidden;
  border: var(--bezel) solid light-dark(var(--color-ink), var(--color-line));
  border-radius: 36px;
  background: var(--color-page);

  iframe {
    flex: 1;
    width: 100%;
    border: 0;
  }

  /* A low window gets a small phone, not a squat one. */
  @media (height < 780px) {
    --screen-width: 360px;
  }

  @media (width >= 840px) {
    position: sticky;
    top: var(--gutter);
    grid-area: 1 / 2 / span 2;
    width: calc(var(--screen-width) + 2 * var(--bezel));
  }

  @media (width >= 1240px) {
    grid-row: 1;
  }
}

.status-bar {
  display: flex;
  gap: 6px;
  align-items: center;
  padding: 10px 22px 4px;
  font: var(--font-caption);

  > :first-child {
    margin-right: auto;
  }
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: grid;
  gap: 12px;
  place-content: center;
  place-items: center;
  border: 0;
  background: light-dark(var(--color-ink), var(--color-page));
  color: light-dark(var(--color-page), var(--color-ink));
  cursor: pointer;
}
