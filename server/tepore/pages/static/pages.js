const form = document.querySelector('form');
const submitButton = document.querySelector('.primary');
const passwordInput = document.getElementById('password');
const passwordToggle = document.getElementById('password-toggle');

passwordToggle?.addEventListener('click', () => {
  const wasHidden = passwordInput.type === 'password';
  passwordInput.type = wasHidden ? 'text' : 'password';
  passwordToggle.setAttribute('aria-pressed', wasHidden);
});

// A double tap would use a reset link twice, and show the refusal of the second request.
form?.addEventListener('submit', () => submitButton.setAttribute('disabled', ''));
window.addEventListener('pageshow', () => submitButton?.removeAttribute('disabled'));
