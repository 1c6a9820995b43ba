/* global document, window, URL */

for (const toggle of document.querySelectorAll('.password-toggle')) {
  const input = toggle.parentElement.querySelector('input');
  const setPasswordVisible = (isVisible) => {
    input.type = isVisible ? 'text' : 'password';
    toggle.setAttribute('aria-pressed', String(isVisible));
  };

  toggle.hidden = false;
  toggle.addEventListener('click', () => setPasswordVisible(input.type === 'password'));
  // Moving the focus to the button would close the keyboard.
  toggle.addEventListener('mousedown', (event) => event.preventDefault());
  // A browser may store a submitted text input in its autofill history.
  input.form.addEventListener('submit', () => setPasswordVisible(false));
}

for (const input of document.querySelectorAll('input[aria-invalid]')) {
  const errorMessage = document.getElementById(input.getAttribute('aria-describedby'));
  input.addEventListener('input', () => {
    input.removeAttribute('aria-invalid');
    input.removeAttribute('aria-describedby');
    errorMessage.remove();
  });
}

// The second request of a double tap would find the reset link used, and show that instead.
for (const form of document.forms) {
  const submitButton = form.querySelector('[type=submit]');
  const enableButton = () => (submitButton.disabled = false);
  form.addEventListener('submit', () => (submitButton.disabled = true));
  form.addEventListener('input', enableButton);
  window.addEventListener('pageshow', enableButton);
}

for (const link of document.querySelectorAll('.forgot-link')) {
  link.addEventListener('click', () => {
    const url = new URL(link.href);
    url.searchParams.set('login_hint', document.getElementById('email').value);
    link.href = url.href;
  });
}
