.backdrop {
  position: absolute;
  z-index: -1;
  inset: 0 0 auto;
  height: 560px;
  overflow: hidden;
  background: linear-gradient(hsl(var(--hue) 45% 40%), transparent);
  opacity: 0.3;
  mask-image: linear-gradient(#000000 15%, transparent);
}

.backdrop img {
  width: 100%;
  height: 100%;
  filter: blur(60px) saturate(1.4);
  scale: 1.3;
}

/* A dark cover would take the contrast from the dark text above it. */
@media (prefers-color-scheme: light) {
  .backdrop {
    opacity: 0.12;
  }
}

.back-link {
  justify-self: start;
  padding-left: 12px;
}

.item {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
  max-width: 1080px;
}

.item > .cover {
  width: min(52vw, 240px);
  margin: 0 auto;
  box-shadow: 0 24px 60px rgb(0 0 0 / 35%);
}

.item-body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.item-heading {
  display: grid;
  justify-items: center;
  gap: 12px;
  margin-bottom: 8px;
  text-align: center;
}

.item-tags {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px;
}

.item-tags .caption {
  color: var(--text);
}

.item-tags .chip {
  min-height: 32px;
  padding: 0 12px;
  font-size: 0.8125rem;
}

.chip.favorite svg {
  color: var(--warning);
  fill: currentColor;
}

.facts > div {
  display: flex;
  justify-content: space-between;
  gap: 24px;
  padding: 13px 16px;
}

.facts > div + div {
  border-top: 1px solid var(--border);
}

.facts dt {
  flex: none;
  color: var(--secondary-text);
}

.facts dd {
  overflow-wrap: anywhere;
  text-align: right;
  white-space: pre-line;
}

.notes {
  display: grid;
  gap: 6px;
  padding: 16px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

@media (min-width: 760px) {
  .item {
    grid-template-columns: minmax(0, 5fr) minmax(0, 9fr);
    align-items: start;
    gap: 48px;
    margin-top: 12px;
  }

  .item > .cover {
    position: sticky;
    top: 24px;
    width: 100%;
  }

  .item-heading {
    justify-items: start;
    text-align: left;
  }

  .item-heading h1 {
    font-size: 2.5rem;
  }

  .item-tags {
    justify-content: start;
  }
}
