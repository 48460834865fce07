.photo {
  border-radius: var(--radius-badge);
}

/* A fixed shape keeps the stars below from moving under a finger while the photo loads. */
.photo img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: inherit;
  background: var(--color-fill);
  object-fit: contain;
}
