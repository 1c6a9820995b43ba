.list-group {
  margin-top: 20px;
}

.destructive {
  background: var(--danger-subtle);
  box-shadow: none;
  color: var(--danger);
}

@media (min-width: 860px) {
  main {
    display: grid;
    grid-template-columns: 1fr 380px;
    column-gap: 64px;
    max-width: 920px;
  }

  .brand {
    grid-column: 1 / -1;
  }

  form {
    align-self: center;
    margin-top: 0;
  }
}
