.bones {
  display: grid;
  grid-template-rows: 28px 56px 148px 76px;
  gap: 16px;
  animation: breathe var(--motion-pulse) infinite alternate;
}

.bones div {
  border-radius: var(--radius-card);
  background: var(--color-fill);
}

.bones :nth-child(1) {
  width: 70%;
}

.bones :nth-child(2) {
  width: 50%;
}

@keyframes breathe {
  to {
    opacity: 0.5;
  }
}
