main {
  position: relative;
  display: flex;
  flex-direction: column;
  max-width: none;
  min-height: 100dvh;
  padding: 0;
}

h1 {
  margin-top: 10px;
  font-size: 1.75rem;
  line-height: 1.2;
}

dt {
  color: var(--muted-foreground);
  font-size: 0.8125rem;
}

dd {
  font-weight: 700;
  white-space: nowrap;
}

.brand {
  position: absolute;
  top: 16px;
  left: 20px;
  padding: 5px 14px 5px 5px;
  border-radius: 17px;
  background: var(--background);
  font-size: 1.0625rem;
}

.cover {
  width: 100%;
  aspect-ratio: 10 / 7;
  max-height: 420px;
  background: var(--muted);
  object-fit: cover;
}

article {
  position: relative;
  margin-top: -28px;
  padding: 20px 20px 0;
  border-radius: 28px 28px 0 0;
  background: var(--background);
}

.multiline {
  white-space: pre-line;
}

.badges,
.stat-tiles,
.store-links {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.badge.fashion {
  background: var(--fashion-subtle);
  color: var(--fashion);
}

.badge.interior {
  background: var(--interior-subtle);
  color: var(--interior);
}

.stat-tiles {
  margin-top: 16px;
}

.stat-tiles div {
  flex: 1;
  padding: 12px 14px;
  border-radius: 20px;
  background: var(--muted);
}

.curriculum li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-inline: 16px;
  counter-increment: module;
}

.curriculum li::before {
  content: counter(module);
  flex: 0 0 2.125rem;
  border-radius: 50%;
  background: var(--muted);
  color: var(--muted-foreground);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 2.125rem;
  text-align: center;
}

.note {
  margin: 24px 20px;
  padding-bottom: 8px;
}

.note .text-link {
  width: fit-content;
}

.store-links a {
  flex: 1;
  margin: 14px 0 4px;
  white-space: nowrap;
}

.enrollment-bar {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 28px;
  margin-top: auto;
  padding: 12px 20px 16px;
  border-top: 1px solid var(--border);
  background: var(--background);
}

.enrollment-bar .open {
  color: var(--primary);
}

.enrollment-bar .ended,
.enrollment-bar .full {
  color: var(--warning);
}

.enrollment-bar .primary-button {
  flex: auto;
  margin: 0;
}

@media (min-width: 860px) {
  main {
    display: grid;
    grid-template:
      'brand brand' auto
      'article cover' auto
      'article action' auto
      'article note' 1fr
      / 1fr 420px;
    align-items: start;
    column-gap: 56px;
    max-width: 1080px;
    padding: 48px 32px;
  }

  h1 {
    font-size: 2.25rem;
  }

  .brand {
    position: static;
    grid-area: brand;
    padding: 0;
    font-size: 1.25rem;
  }

  .cover {
    grid-area: cover;
    border-radius: 28px;
  }

  article {
    grid-area: article;
    margin: 0;
    padding: 0;
  }

  .note {
    grid-area: note;
    margin: 0;
  }

  .enrollment-bar {
    position: static;
    grid-area: action;
    padding: 20px 0 24px 20px;
    border: 0;
  }
}
