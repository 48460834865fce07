.section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: var(--gutter);
}

.section + .section {
  border-top: 1px solid var(--color-line);
}

.split {
  display: flex;
  gap: 8px;
  align-items: baseline;
}

.split > :first-child {
  flex: 1;
  min-width: 0;
}

.map {
  position: relative;
  height: clamp(12rem, 30dvh, 20rem);
  border-bottom: 1px solid var(--color-line);
  background: var(--color-fill);
}

.map > button {
  position: absolute;
  top: 8px;
  left: 8px;
}

.whereabouts {
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
  align-items: baseline;
}

.whereabouts > :first-child {
  user-select: all;
}

.remedies {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.remedies button {
  flex: 1 1 40%;
}

.timeline {
  display: grid;
  gap: 8px;
  border: 1px solid var(--color-line);
  border-radius: var(--radius-card);
  padding: 12px;
}

.timeline li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  gap: 8px;
}

.timeline li > :first-child {
  color: var(--tone);
}

.timeline dialog[open] {
  width: 56rem;
}

.photo {
  display: block;
  width: 100%;
  max-height: 70dvh;
  object-fit: contain;
}

.thumbnail {
  width: 8rem;
  height: 6rem;
  margin-top: 4px;
  border: 1px solid var(--color-line);
  border-radius: var(--radius-badge);
  padding: 0;
  overflow: hidden;
  background: var(--color-fill);
  cursor: zoom-in;
}

.thumbnail .photo {
  height: 100%;
  object-fit: cover;
}
