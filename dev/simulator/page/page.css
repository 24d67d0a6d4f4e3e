@font-face {
  font-family: Manrope;
  font-weight: 500;
  src: url('fonts/500Medium/Manrope_500Medium.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 700;
  src: url('fonts/700Bold/Manrope_700Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  display: grid;
  gap: 16px;
  max-width: 1400px;
  margin: 0 auto;
  padding: 28px 16px;
  background: var(--background);
  color: var(--text);
  color-scheme: dark;
  font:
    500 15px/1.45 Manrope,
    sans-serif;
}

header,
.pairing {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}

h1 {
  font-size: 30px;
  letter-spacing: -0.5px;
}

p {
  color: var(--textSecondary);
}

input,
button {
  border: 0;
  border-radius: 999px;
  color: inherit;
  font: inherit;
}

input {
  width: min(100%, 340px);
  height: 48px;
  padding: 0 20px;
  background: var(--surface);
}

input::placeholder {
  color: var(--textSecondary);
}

button {
  min-height: 36px;
  padding: 0 8px;
  background: none;
  font-size: 13px;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.3;
  cursor: not-allowed;
}

button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--textOnColor);
  font-weight: 700;
}

.options {
  display: flex;
  padding: 3px;
  border-radius: 999px;
  background: var(--background);
}

.options button {
  flex: auto;
  white-space: nowrap;
}

.options button:not([aria-pressed='true']):hover {
  background: var(--raised);
}

.pairing {
  padding: 12px 12px 12px 20px;
  border-radius: 24px;
  background: var(--surface);
}

.pairing strong {
  margin-left: 8px;
  color: var(--accent);
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 400px), 1fr));
  gap: 16px;
  align-items: start;
}
