.heater {
  display: grid;
  gap: 14px;
  padding: 18px;
  border-radius: 24px;
  background: var(--surface);
}

.heater.is-heating {
  background: linear-gradient(
    160deg,
    color-mix(in srgb, var(--heat) 24%, var(--surface)),
    var(--surface) 60%
  );
}

.heading {
  display: flex;
  gap: 12px;
  align-items: start;
  justify-content: space-between;
}

.heading h2 {
  font-size: 19px;
}

.heading p,
.readings,
.controls > span {
  color: var(--textSecondary);
  font-size: 13px;
}

.badge {
  padding: 4px 12px;
  border-radius: 999px;
  background: color-mix(in srgb, currentColor 14%, transparent);
  color: var(--danger);
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
}

.is-online .badge {
  color: var(--success);
}

.panel {
  display: grid;
  gap: 6px;
  padding: 14px 14px 6px;
  border-radius: 18px;
  background: var(--text);
  color: var(--textOnColor);
}

.screen {
  display: grid;
  justify-items: center;
  padding: 8px 8px 14px;
  border-radius: 12px;
  background: var(--tabBar);
  color: color-mix(in srgb, var(--screenColor) calc(50% + var(--brightness) / 2), transparent);
}

.screen strong {
  font-size: 46px;
  line-height: 1.25;
  letter-spacing: -1.5px;
  text-shadow: 0 0 28px color-mix(in srgb, currentColor 60%, transparent);
}

.keys,
.menu {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}

.keys button {
  min-height: 44px;
  font-weight: 700;
}

.keys [data-action='key'] {
  font-size: 24px;
}

.menu {
  padding-bottom: 8px;
}

.readings {
  text-align: center;
}

.controls {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 6px 12px;
  align-items: center;
}

@media (max-width: 430px) {
  .controls {
    grid-template-columns: 1fr;
  }
}
