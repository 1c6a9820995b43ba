form,
.actions {
  display: grid;
  gap: 16px;
  margin-top: 24px;
}

label {
  display: block;
  margin: 0 4px 6px;
  color: var(--muted-foreground);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

input {
  width: 100%;
  min-height: 56px;
  padding: 0 18px;
  border: 1.5px solid transparent;
  border-radius: 20px;
  background: var(--muted);
  color: inherit;
  font: inherit;
  /* Safari on iOS zooms the page when a focused input's text is smaller than 16px. */
  font-size: 1rem;
}

input:focus {
  border-color: var(--primary);
  outline-color: transparent;
  background: var(--background);
}

input[aria-invalid] {
  border-color: var(--danger);
}

button {
  border: 0;
  font: inherit;
  cursor: pointer;
}

.field-error {
  margin: 6px 4px 0;
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 700;
}

.field-hint {
  margin: 6px 4px 0;
  color: var(--muted-foreground);
  font-size: 0.8125rem;
}

.form-error {
  padding: 14px 18px;
  border-radius: 20px;
  background: var(--danger-subtle);
  color: var(--danger);
}

.password-control {
  position: relative;
}

.password-control input {
  padding-right: 56px;
}

.password-toggle {
  position: absolute;
  top: calc(50% - 22px);
  right: 8px;
  width: 44px;
  height: 44px;
  padding: 12px;
  border-radius: 50%;
  background: none;
  color: var(--muted-foreground);
  line-height: 0;
}

.password-toggle:active {
  color: var(--primary);
}

.password-toggle[aria-pressed='false'] .password-toggle-slash {
  display: none;
}

.text-link {
  display: grid;
  place-items: center;
  min-height: 44px;
  color: var(--primary);
  font-weight: 700;
  text-decoration: none;
}

.secondary-button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 0 20px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--card);
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}

.text-link:active,
.secondary-button:active {
  opacity: 0.6;
}

.forgot-link {
  justify-self: end;
  margin: -10px 0 -18px;
}

.primary-button {
  display: grid;
  place-items: center;
  min-height: 56px;
  margin-top: 8px;
  padding: 0 24px;
  border-radius: 999px;
  background: var(--primary-gradient);
  box-shadow: 0 8px 20px -4px var(--primary-shadow);
  color: var(--primary-foreground);
  font-size: 1rem;
  font-weight: 700;
  text-decoration: none;
}

.primary-button:active {
  opacity: 0.9;
}

@media (prefers-reduced-motion: no-preference) {
  .primary-button {
    transition: transform 120ms ease-out;
  }

  .primary-button:active {
    transform: scale(0.96);
  }
}
