@font-face {
  font-family: Manrope;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/Manrope_500Medium.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Manrope_700Bold.ttf');
}

/* The same values as the app's src/theme.js. */
:root {
  --background: #211d1d;
  --surface: #2c2727;
  --text: #f8f5f2;
  --text-secondary: #b5aca7;
  --text-on-color: #2a1808;
  --accent: #ffb267;
  --danger: #ff8a93;
  --danger-background: #ff8a9324;
  color-scheme: dark;
  background: var(--background);
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  max-width: 480px;
  margin: 0 auto;
  color: var(--text);
  font:
    500 1rem/1.4 Manrope,
    sans-serif;
}

.scene {
  display: block;
  width: 100%;
  height: clamp(190px, 32vh, 300px);
  object-fit: cover;
  object-position: bottom;
}

main {
  padding: 4px 16px 24px;
}

h1 {
  padding: 0 8px 4px;
  font-size: min(1.875rem, 42px);
  line-height: 1.25;
  letter-spacing: -0.5px;
}

.brand {
  font-size: min(2.375rem, 50px);
}

p {
  padding: 0 8px;
  color: var(--text-secondary);
}

form {
  display: grid;
  gap: 12px;
  margin-top: 20px;
}

input,
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

button:active,
a:active {
  opacity: 0.7;
}

.field {
  position: relative;
}

.field label {
  position: absolute;
  top: 0.5rem;
  left: 16px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.field input {
  width: 100%;
  padding: 1.7rem 52px 0.55rem 16px;
  border-radius: 16px;
  outline-offset: -2px;
  background: var(--surface);
  caret-color: var(--accent);
}

#password-toggle {
  position: absolute;
  inset: 0 0 0 auto;
  display: grid;
  place-items: center;
  width: 52px;
  height: 100%;
  border-radius: 16px;
  color: var(--text-secondary);
}

#password-toggle[aria-pressed='true'] {
  color: var(--accent);
}

.error {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--danger-background);
  color: var(--danger);
  font-size: 0.9375rem;
}

.primary {
  min-height: 54px;
  margin-top: 4px;
  border-radius: 27px;
  background: var(--accent);
  color: var(--text-on-color);
  font-weight: 700;
}

a {
  display: block;
  margin-top: 8px;
  padding: 13px;
  border-radius: 16px;
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

@media (min-width: 520px) {
  .scene {
    margin-top: 32px;
    border-radius: 24px 24px 0 0;
  }
}
