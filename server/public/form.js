/* global document */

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
