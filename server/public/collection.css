.collection-page > * {
  width: min(100%, 1280px);
  margin: 0 auto;
  padding-inline: clamp(16px, 3vw, 32px);
}

.collection-page > main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  padding-block: 12px 56px;
}

.top-bar,
.top-bar form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-width: 0;
}

.top-bar {
  padding-block: 12px;
}

.top-bar .secondary {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.top-bar .button {
  flex: none;
  margin-right: -8px;
}

.collection-heading,
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}

.collection-heading .caption {
  margin-top: 6px;
}

.find {
  display: flex;
  flex: 0 1 380px;
  border-radius: 12px;
  background: var(--elevated);
}

.find:focus-within {
  outline: 2px solid var(--accent-text);
}

.find button {
  display: grid;
  place-items: center;
  width: 48px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--secondary-text);
  cursor: pointer;
}

.find input {
  flex: 1;
  min-width: 0;
  min-height: 48px;
  padding: 0 12px 0 0;
  border: 0;
  outline: 0;
  background: none;
  font-size: 1rem;
}

.find input::placeholder {
  color: var(--secondary-text);
}

.chips {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: -4px;
  padding: 4px;
  overflow-x: auto;
  scrollbar-width: none;
}

.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 500;
  transition: border-color 150ms;
}

a.chip:hover {
  border-color: var(--secondary-text);
}

a.chip[aria-current] {
  border-color: var(--accent-text);
  background: var(--accent-tint);
  color: var(--accent-text);
}

.segments {
  display: flex;
  border-radius: 14px;
  background: var(--elevated);
}

.segments a {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid transparent;
  border-radius: 14px;
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 500;
}

.segments a:hover,
.segments a[aria-current] {
  color: var(--text);
}

.segments a[aria-current] {
  border-color: var(--accent-text);
  background: var(--accent-tint);
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(96px, 17vw, 164px), 1fr));
  gap: clamp(16px, 2vw, 28px) clamp(12px, 1.5vw, 20px);
}

.tile {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  border-radius: 8px;
}

.tile .cover {
  /* Screen readers get the title first. */
  order: -1;
  transition: translate 150ms;
}

.tile:hover .cover {
  translate: 0 -4px;
}

.tile-title {
  display: -webkit-box;
  margin: 8px 0 2px;
  overflow: hidden;
  font-size: clamp(0.8125rem, 1.4vw, 0.9375rem);
  font-weight: 600;
  line-height: 1.3;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.pagination {
  display: grid;
  grid-template: 'previous position next' / 56px auto 56px;
  align-items: center;
  justify-content: center;
  gap: 20px;
  margin-top: 16px;
}

.pagination .caption {
  grid-area: position;
}

.pagination [rel='next'] {
  grid-area: next;
}

.pagination .button {
  padding: 0;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 380px;
  margin: 10vh auto 0;
  text-align: center;
}

@media (max-width: 599px) {
  .top-bar .secondary {
    display: none;
  }

  .chips {
    flex: 1 0 100%;
    gap: 6px;
  }

  .chips .chip {
    flex-grow: 1;
    justify-content: center;
    padding: 0 9px;
    font-size: 0.8125rem;
  }

  .find,
  .segments {
    flex-grow: 1;
  }
}
