import { createHeaterCard, formatNameplate, updateHeaterCard } from './heaterCard.js';

const REFRESH_INTERVAL_MS = 1000;

const cardsBySerial = new Map();
const searchInput = document.querySelector('#search');
const summary = document.querySelector('#summary');

async function sendAction(path, value) {
  await fetch(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ value }),
  });
  await refreshPage();
}

function getOrCreateCard(serial) {
  if (!cardsBySerial.has(serial)) {
    const card = createHeaterCard((action, value) =>
      sendAction(`heaters/${serial}/${action}`, value),
    );
    cardsBySerial.set(serial, card);
    document.querySelector('#heaters').append(card);
  }
  return cardsBySerial.get(serial);
}

function renderSimulator({ heaters, pairingIdentity }) {
  const onlineCount = heaters.filter((heater) => heater.isOnline).length;
  const heatingCount = heaters.filter((heater) => heater.state.powerW > 0).length;
  summary.textContent = `${onlineCount} of ${heaters.length} online · ${heatingCount} heating`;
  document.querySelector('#pairing-heater').textContent = formatNameplate(pairingIdentity);

  const query = searchInput.value.trim().toLowerCase();
  for (const heater of heaters) {
    const card = getOrCreateCard(heater.serial);
    updateHeaterCard(card, heater, pairingIdentity.serial);
    card.hidden = !card.querySelector('.heading').textContent.toLowerCase().includes(query);
  }
}

async function refreshPage() {
  const response = await fetch('simulator').catch(() => null);
  if (response) {
    renderSimulator(await response.json());
  } else {
    summary.textContent = 'The simulator has stopped. Start it with npm run dev.';
  }
}

searchInput.addEventListener('input', refreshPage);
for (const button of document.querySelectorAll('#new-heater button')) {
  button.addEventListener('click', () => sendAction(`new-heater/${button.value}`));
}
setInterval(refreshPage, REFRESH_INTERVAL_MS);
refreshPage();
