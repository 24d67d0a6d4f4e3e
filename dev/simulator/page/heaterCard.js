const MODEL_LABELS = {
  radiator: 'Radiator',
  towel_rail: 'Towel rail',
  thermostat_ct: 'Thermostat',
};
const MODE_LABELS = {
  comfort: 'Comfort',
  eco: 'Eco',
  antifrost: 'Anti-frost',
  off: 'Off',
  auto: 'Auto',
};

function joinLabels(...labels) {
  return labels.filter(Boolean).join(' · ');
}

export function formatNameplate({ model, serial }) {
  return joinLabels(MODEL_LABELS[model], serial);
}

function getStatusLabel({ isOnline, isRevoked, isDroppingEvents, isNetworkEnabled }) {
  if (isOnline) {
    return 'Online';
  }
  if (isRevoked) {
    return 'Not paired';
  }
  if (isDroppingEvents) {
    return 'Silent';
  }
  return isNetworkEnabled ? 'Connecting' : 'Offline';
}

function buildTexts(heater) {
  const { state } = heater;
  return {
    name: heater.name,
    nameplate: formatNameplate(heater),
    status: getStatusLabel(heater),
    target: state.targetC === null ? '–' : `${state.targetC.toFixed(1)}°`,
    activity: joinLabels(
      MODE_LABELS[state.mode],
      state.boost && 'Boost',
      state.holiday && 'Holiday',
      state.heatingState === 'preheating' && 'Preheating',
      state.windowOpen && 'Window open',
      state.hotelMode && 'Hotel',
      state.lock && 'Locked',
    ),
    readings: joinLabels(
      `Room ${state.tempC.toFixed(1)}°`,
      state.floorTempC !== null && `Floor ${state.floorTempC.toFixed(1)}°`,
      `Comfort ${state.setpointC.toFixed(1)}°`,
      `${state.powerW} W`,
    ),
  };
}

/** Returns, for each action, the value of the button that shows as selected. */
function getSelectedValues(heater, pairingSerial) {
  const { commandDelayMs, refusesCommands } = heater.faults;
  return {
    mode: heater.state.mode,
    pair: heater.serial === pairingSerial,
    connect: heater.isNetworkEnabled && !heater.isDroppingEvents,
    dropEvents: heater.isDroppingEvents,
    disconnect: !heater.isNetworkEnabled,
    delay: refusesCommands ? null : commandDelayMs,
    refuse: refusesCommands,
    window: heater.isWindowOpen,
  };
}

function getDisabledActions({ state, isMenuAvailable, isRevoked, isNetworkEnabled }) {
  return {
    key: state.lock,
    mode: !isMenuAvailable,
    pair: !isMenuAvailable && !isRevoked,
    dropEvents: !isNetworkEnabled,
  };
}

function setMenuOpen(card, isOpen) {
  card.querySelector('.menu-key').ariaExpanded = isOpen;
  card.querySelector('.menu').hidden = !isOpen;
}

/** @param {(action: string, value: unknown) => void} onAction */
export function createHeaterCard(onAction) {
  const card = document.querySelector('#heater-card').content.firstElementChild.cloneNode(true);
  card.querySelector('.menu-key').addEventListener('click', () => {
    setMenuOpen(card, card.querySelector('.menu').hidden);
  });
  for (const button of card.querySelectorAll('[data-action]')) {
    button.addEventListener('click', () =>
      onAction(button.dataset.action, JSON.parse(button.value)),
    );
  }
  return card;
}

export function updateHeaterCard(card, heater, pairingSerial) {
  card.classList.toggle('is-online', heater.isOnline);
  card.classList.toggle('is-heating', heater.state.powerW > 0);
  card.style.setProperty('--screenColor', heater.state.screenColor);
  card.style.setProperty('--brightness', `${heater.state.brightnessPct}%`);

  const texts = buildTexts(heater);
  for (const element of card.querySelectorAll('[data-text]')) {
    element.textContent = texts[element.dataset.text];
  }

  const selectedValues = getSelectedValues(heater, pairingSerial);
  const disabledActions = getDisabledActions(heater);
  for (const button of card.querySelectorAll('[data-action]')) {
    const { action } = button.dataset;
    button.disabled = Boolean(disabledActions[action]);
    if (action in selectedValues) {
      button.ariaPressed = selectedValues[action] === JSON.parse(button.value);
    }
  }

  card.querySelector('.menu-key').disabled = disabledActions.pair;
  if (disabledActions.pair) {
    setMenuOpen(card, false);
  }
}
