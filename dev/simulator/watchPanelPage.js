const POLL_INTERVAL_MS = 5000;
const PATH_NAMES = { phone: 'Phone', relay: 'Online' };
const DEFAULT_NAMES = {
  poolLights: 'Lights',
  spaJets: 'Spa jets',
  poolCirculation: 'Pool circulation',
  spaMode: 'Spa Mode',
  pool: 'Pool',
  spa: 'Spa',
};

function createParagraph(text) {
  return Object.assign(document.createElement('p'), {
    className: 'muted',
    textContent: text,
    role: 'status',
  });
}

function createButton(text, onclick, properties = {}) {
  return Object.assign(document.createElement('button'), { textContent: text, onclick }, properties);
}

function createRow(...children) {
  const row = Object.assign(document.createElement('div'), { className: 'actions' });
  row.style.alignItems = 'center';
  row.append(...children);
  return row;
}

function createControlsRow({ controls }, sendCommand) {
  return createRow(
    ...controls.map(({ controlId, name, role, isOn }) =>
      createButton(
        name ?? DEFAULT_NAMES[role],
        () => sendCommand({ type: 'setControl', controlId, isOn: !isOn }),
        {
          ariaPressed: isOn,
        },
      ),
    ),
  );
}

function createBodyRow(body, { controllerUnit, displayUnit }, sendCommand) {
  const { kind, target, targetOptions } = body;
  const name = body.name ?? DEFAULT_NAMES[kind];
  const createStepButton = (text, label, option) =>
    createButton(
      text,
      () =>
        sendCommand({ type: 'setTarget', body: kind, targetTemp: option.targetTemp, unit: controllerUnit }),
      { ariaLabel: `${label} the ${name} target`, disabled: !option },
    );
  const heatModeSelect = Object.assign(document.createElement('select'), {
    ariaLabel: `${name} heat mode`,
    onchange: () => sendCommand({ type: 'setHeatMode', body: kind, heatMode: heatModeSelect.value }),
  });
  heatModeSelect.append(...body.heatModeOptions.map(({ heatMode, label }) => new Option(label, heatMode)));
  heatModeSelect.value = body.heatMode;
  return createRow(
    heatModeSelect,
    createStepButton(
      '−',
      'Lower',
      targetOptions.findLast((option) => option.displayTemp < target.displayTemp),
    ),
    createStepButton(
      '+',
      'Raise',
      targetOptions.find((option) => option.displayTemp > target.displayTemp),
    ),
    `${name} ${body.currentTemp ?? '—'}, target ${target.displayTemp} °${displayUnit}`,
  );
}

/** Shows the watch's state in `container`, and sends its commands by the selected path. */
export default function mountWatchPanel(container) {
  const webSocket = new WebSocket(`ws://${location.host}/panels/watch`);
  const pathRow = createRow();
  const stateRows = document.createElement('div');
  const resultLine = createParagraph('');
  const statusLine = createParagraph('Connecting…');
  let selectedPath = 'phone';
  let renderedJson = null;
  container.append(pathRow, stateRows, resultLine);

  const sendRequest = (command) => webSocket.send(JSON.stringify({ path: selectedPath, command }));

  function sendCommand(command) {
    resultLine.textContent = 'Sending…';
    renderedJson = null;
    sendRequest({ version: 1, ...command });
  }

  function selectPath(newPath) {
    selectedPath = newPath;
    const buttons = Object.entries(PATH_NAMES).map(([path, name]) =>
      createButton(name, () => selectPath(path), { ariaPressed: path === selectedPath }),
    );
    pathRow.replaceChildren(...buttons, statusLine);
    statusLine.textContent = 'Connecting…';
    sendRequest();
  }

  /** Keeps the elements, and so the focus, while the values stay the same. */
  function renderReadings(readings) {
    const json = JSON.stringify({ ...readings, fetchedAt: null });
    if (json !== renderedJson) {
      renderedJson = json;
      const bodyRows = readings?.bodies.map((body) => createBodyRow(body, readings, sendCommand));
      stateRows.replaceChildren(...(readings ? [createControlsRow(readings, sendCommand), ...bodyRows] : []));
    }
  }

  webSocket.onopen = () => {
    const pollTimer = setInterval(sendRequest, POLL_INTERVAL_MS);
    webSocket.onclose = () => {
      clearInterval(pollTimer);
      statusLine.textContent = 'The simulator has stopped. Reload this page.';
    };
    selectPath(selectedPath);
  };
  webSocket.onmessage = (event) => {
    const { state, result, error } = JSON.parse(event.data);
    statusLine.textContent = error ?? `Controller ${state.status}`;
    resultLine.textContent = result ?? (error ? '' : resultLine.textContent);
    renderReadings(state?.readings);
  };
}
