main {
  max-width: 720px;
  padding-top: clamp(36px, 6vw, 72px);
}

main > p:not([class]) {
  margin-top: 12px;
  font-size: 1rem;
  line-height: 1.65;
}

.note {
  background: var(--primary-subtle);
  color: var(--primary);
}

.note p {
  color: var(--foreground);
}

.list-group li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px 12px;
  padding-block: 18px;
}

.list-group p {
  flex-basis: 100%;
  font-size: inherit;
}

@media (min-width: 600px) {
  .actions {
    justify-content: start;
  }
}
