.icon {
  display: inline-flex;
  flex: none;
  fill: currentColor;
  stroke: currentColor;
}

.icon svg {
  width: 100%;
  height: 100%;
}

.icon :global(.ionicon-fill-none) {
  fill: none;
}

.icon :global(.ionicon-stroke-width) {
  stroke-width: 32px;
}
