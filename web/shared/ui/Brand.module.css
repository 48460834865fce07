.brand {
  display: inline-flex;
  flex: none;
  gap: 8px;
  align-items: center;
  font: var(--font-heading);
  letter-spacing: -0.01em;
}

.brand img {
  width: 32px;
  height: 32px;
}
