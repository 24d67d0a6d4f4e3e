const input = document.getElementById('password');
const toggle = document.getElementById('password-toggle');

toggle?.addEventListener('click', () => {
  const wasHidden = input.type === 'password';
  input.type = wasHidden ? 'text' : 'password';
  toggle.setAttribute('aria-pressed', wasHidden);
});
