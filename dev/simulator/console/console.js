const POLL_INTERVAL_MS = 1000;
const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const ALL_DAYS = 127;

const renderedJsonById = new Map();
const mountedPanelNames = new Set();

/** String children become text nodes, so no value is ever parsed as HTML. */
function createElement(tagName, properties = {}, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Rebuilds the element `id` only when `data` has changed, and keeps the keyboard focus. */
function renderInto(id, data, createChildren) {
  const json = JSON.stringify(data);
  if (renderedJsonById.get(id) === json) {
    return;
  }
  renderedJsonById.set(id, json);
  const focusedId = document.activeElement.id;
  document.getElementById(id).replaceChildren(...createChildren(data));
  document.getElementById(focusedId)?.focus();
}

function formatMinute(minuteOfDay) {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function formatIdentifier(identifier) {
  const words = String(identifier)
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function createRow(text, detail) {
  return createElement('li', {}, text, createElement('span', { className: 'muted' }, detail));
}

function createBody({ kind, waterTemp, targetTemp, heatMode, isCirculating, isHeating }) {
  const createStepButton = (degrees, label) =>
    createElement(
      'button',
      {
        id: `${kind}${degrees}`,
        ariaLabel: `${degrees > 0 ? 'Warm' : 'Cool'} the ${kind} water by one degree`,
        onclick: () => sendAction({ type: 'changeWaterTemp', body: kind, degrees }),
      },
      label,
    );
  const circulation = isCirculating ? 'Circulating' : 'Not circulating';
  const reading = createElement('strong', {}, `${waterTemp}°`);
  return createElement(
    'div',
    { className: `body ${kind}` },
    createElement('h2', {}, kind),
    createElement(
      'div',
      { className: 'reading' },
      reading,
      createStepButton(-1, '−'),
      createStepButton(1, '+'),
    ),
    createElement('p', {}, isHeating ? 'Heating' : circulation),
    createElement('p', {}, `Target ${targetTemp}° · ${formatIdentifier(heatMode)}`),
  );
}

function createCircuit({ id, name, isOn, isDelayed }) {
  const onclick = () => sendAction({ type: 'setCircuit', circuitId: id, isOn: !isOn });
  const label = isDelayed ? `${name} (delayed)` : name;
  return createElement('button', { id: `circuit${id}`, ariaPressed: String(isOn), onclick }, label);
}

function createFault({ name, description, isActive }) {
  const onchange = (event) => sendAction({ type: 'setFault', fault: name, isActive: event.target.checked });
  return createElement(
    'label',
    {},
    createElement('input', { id: name, type: 'checkbox', checked: isActive, onchange }),
    createElement('span', {}, createElement('code', {}, name), createElement('small', {}, description)),
  );
}

function createSchedule({ circuitName, days, startMinute, endMinute }) {
  const dayNames =
    days === ALL_DAYS ? 'Daily' : DAY_NAMES.filter((_, index) => days & (1 << index)).join(' ');
  return createRow(circuitName, `${dayNames} · ${formatMinute(startMinute)}–${formatMinute(endMinute)}`);
}

function createWrite({ timeMs, path, type, ...values }) {
  const valueText = JSON.stringify(values).replace(/["{}]/g, '').replace(/[:,]/g, '$& ');
  return createRow(`${type} ${valueText}`, `${path} · ${new Date(timeMs).toLocaleTimeString()}`);
}

async function mountPanel({ name, title }) {
  mountedPanelNames.add(name);
  const content = createElement('div');
  document
    .getElementById('bodies')
    .after(createElement('section', {}, createElement('h2', {}, title), content));
  (await import(`/panels/${name}.js`)).default(content);
}

function renderState(state) {
  const { clock, circuits } = state;
  document.getElementById('summary').textContent = [
    state.modelName,
    `Air ${state.airTemp} °${state.unit}`,
    `Controller clock ${formatMinute(clock.hour * 60 + clock.minute)}`,
    `Open sockets: ${state.openSocketCount}`,
  ].join(' · ');
  document.getElementById('slots').textContent = `${state.usedSlotCount} of ${state.slotCount} slots used`;
  renderInto('scenario', [state.scenarios, state.scenario], ([scenarios, selectedName]) =>
    scenarios.map(({ name, description }) =>
      createElement('option', { value: name, selected: name === selectedName }, description),
    ),
  );
  renderInto('bodies', state.bodies, (bodies) => bodies.map(createBody));
  renderInto('circuits', circuits, () => circuits.map(createCircuit));
  renderInto('login', Object.entries(state.login), (entries) =>
    entries.flatMap(([label, value]) => [createElement('dt', {}, label), createElement('dd', {}, value)]),
  );
  const schedules = state.schedules.map((record) => ({
    ...record,
    circuitName: circuits.find(({ id }) => id === record.circuitId)?.name ?? `Circuit ${record.circuitId}`,
  }));
  renderInto('schedules', schedules, () => schedules.map(createSchedule));
  renderInto('writes', state.writes, (writes) =>
    writes.length > 0
      ? writes.map(createWrite)
      : [createElement('li', { className: 'muted' }, 'Commands from the app appear here.')],
  );
  renderInto('faults', state.faultGroups, (groups) =>
    groups.map(({ title, faults }) =>
      createElement('div', {}, createElement('h3', {}, title), ...faults.map(createFault)),
    ),
  );
  state.panels.filter(({ name }) => !mountedPanelNames.has(name)).forEach(mountPanel);
}

/** Both API routes answer with the whole state. */
async function requestState(path, options) {
  const errorElement = document.getElementById('error');
  try {
    const response = await fetch(path, options);
    if (!response.ok) {
      throw new Error(await response.text());
    }
    renderState(await response.json());
    errorElement.hidden = true;
  } catch (error) {
    errorElement.textContent = `The request to the simulator failed (${error.message}). Is it still running?`;
    errorElement.hidden = false;
  }
}

function sendAction(action) {
  return requestState('/api/actions', { method: 'POST', body: JSON.stringify(action) });
}

document.getElementById('scenario').onchange = (event) =>
  sendAction({ type: 'setScenario', scenario: event.target.value });
for (const button of document.querySelectorAll('[data-action]')) {
  button.onclick = () => sendAction({ type: button.dataset.action });
}
requestState('/api/state');
setInterval(() => requestState('/api/state'), POLL_INTERVAL_MS);
