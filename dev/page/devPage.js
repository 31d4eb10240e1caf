const POLL_INTERVAL_MS = 1000;
const MINUTE_MS = 60_000;
const POSITION_LABELS = {
  device: 'Real position',
  venue: 'At the venue',
  away: '500 m away',
  denied: 'Location refused',
};
const timeFormat = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

const shiftSelect = document.querySelector('#shift');
const errorText = document.querySelector('#error');
const deviceNumbers = new Set(JSON.parse(localStorage.getItem('devices') ?? '[1, 2]'));
let overview = await requestJson('GET', '/overview');

const getTime = () => Date.now() + overview.clockOffsetMs;
const getSelectedShift = () => overview.shifts.find(({ id }) => id === shiftSelect.value);

async function requestJson(method, path, body) {
  const response = await fetch(path, {
    method,
    headers: body && { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const result = await response.json();
  if (!response.ok) throw new Error(result.message);
  return result;
}

function showError(error) {
  errorText.textContent = `Request failed (${error.message}). Is npm run dev running?`;
}

function updateState(path, body) {
  return requestJson('PUT', path, body).then(refreshOverview).catch(showError);
}

const setClockOffset = (clockOffsetMs) => updateState('/clock', { clockOffsetMs });

const savePosition = (select) =>
  updateState(`/positions/${select.dataset.device}`, {
    mode: select.value,
    venue: getSelectedShift(),
  });

/** Moves each device that is placed relative to a venue to the venue of the selected shift. */
function updateVenuePositions() {
  if (!getSelectedShift()) return;
  for (const select of document.querySelectorAll('[data-device]')) {
    if (['venue', 'away'].includes(select.value)) savePosition(select);
  }
}

function renderShiftOptions() {
  const selectedId = shiftSelect.value;
  const options = overview.shifts.map(({ id, startsAt, eventName, jobTitle }) => {
    const label = `${timeFormat.format(Date.parse(startsAt))} · ${jobTitle} · ${eventName}`;
    return new Option(label, id, false, id === selectedId);
  });
  shiftSelect.disabled = options.length === 0;
  if (shiftSelect.disabled) options.push(new Option('No shifts yet', ''));
  shiftSelect.replaceChildren(...options);
  if (shiftSelect.value !== selectedId) updateVenuePositions();
}

function renderControls() {
  const shift = getSelectedShift();
  document.querySelector('#clock').value = timeFormat.format(getTime());
  document.querySelector('#reset-clock').disabled = overview.clockOffsetMs === 0;
  document.querySelector('#mail').textContent = `Mail inbox (${overview.messageCount})`;
  for (const button of document.querySelectorAll('[data-shift-time]')) {
    button.disabled = !shift || Date.parse(shift[button.dataset.shiftTime]) <= getTime();
  }
  for (const select of document.querySelectorAll('[data-device]')) {
    const mode = overview.positions[select.dataset.device]?.mode ?? 'device';
    // Assigning an unchanged value would reset the highlight of an open menu.
    if (select.value !== mode) select.value = mode;
  }
  for (const option of document.querySelectorAll('option[value=venue], option[value=away]')) {
    option.disabled = !shift;
  }
}

async function refreshOverview() {
  const previousShifts = JSON.stringify(overview.shifts);
  overview = await requestJson('GET', '/overview');
  errorText.textContent = '';
  if (JSON.stringify(overview.shifts) !== previousShifts) renderShiftOptions();
  renderControls();
}

function initPositionSelect(select) {
  select.append(...Object.entries(POSITION_LABELS).map(([mode, label]) => new Option(label, mode)));
  select.addEventListener('change', () => savePosition(select));
}

const saveDevices = () => localStorage.setItem('devices', JSON.stringify([...deviceNumbers]));

function renderDevice(number) {
  const section = document.querySelector('#device').content.firstElementChild.cloneNode(true);
  const title = `Device ${number}`;
  const name = `device-${number}`;
  section.ariaLabel = title;
  section.querySelector('h2').textContent = title;
  Object.assign(section.querySelector('iframe'), { name, title, src: overview.appUrl });
  const select = section.querySelector('select');
  select.dataset.device = name;
  initPositionSelect(select);
  section.querySelector('button').addEventListener('click', () => {
    section.remove();
    deviceNumbers.delete(number);
    saveDevices();
  });
  document.querySelector('main').append(section);
}

function addDevice() {
  let number = 1;
  while (deviceNumbers.has(number)) number += 1;
  deviceNumbers.add(number);
  saveDevices();
  renderDevice(number);
}

for (const button of document.querySelectorAll('[data-minutes]')) {
  button.addEventListener('click', () => {
    overview.clockOffsetMs += Number(button.dataset.minutes) * MINUTE_MS;
    setClockOffset(overview.clockOffsetMs);
  });
}
for (const button of document.querySelectorAll('[data-shift-time]')) {
  button.addEventListener('click', () => {
    setClockOffset(Date.parse(getSelectedShift()[button.dataset.shiftTime]) - Date.now());
  });
}
document.querySelector('#reset-clock').addEventListener('click', () => setClockOffset(0));
document.querySelector('#add-device').addEventListener('click', addDevice);
shiftSelect.addEventListener('change', updateVenuePositions);

initPositionSelect(document.querySelector('[data-device=default]'));
for (const number of deviceNumbers) renderDevice(number);
renderShiftOptions();
renderControls();
setInterval(() => refreshOverview().catch(showError), POLL_INTERVAL_MS);
