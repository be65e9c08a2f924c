const mockPlatform = { OS: 'ios', isPad: false };
const mockListeners = new Map();
const mockGetIsPaired = jest.fn();

jest.mock('react-native', () => ({ Platform: mockPlatform }));
jest.mock('react-native-watch-connectivity', () => ({
  getIsPaired: mockGetIsPaired,
  getIsWatchAppInstalled: async () => true,
  watchEvents: { addListener: (eventName, listener) => mockListeners.set(eventName, listener) },
}));

function loadWatchSession(platform = { OS: 'ios', isPad: false }) {
  Object.assign(mockPlatform, platform);
  jest.resetModules();
  return jest.requireActual('@/platform/watchSession').watchSession;
}

function flushPromises() {
  return new Promise(setImmediate);
}

it.each([
  ['Android', { OS: 'android', isPad: false }],
  ['an iPad', { OS: 'ios', isPad: true }],
])('is null on %s', (_device, platform) => {
  expect(loadWatchSession(platform)).toBeNull();
});

it("replies to a message with the handler's JSON", async () => {
  const sendReply = jest.fn();
  loadWatchSession().subscribeToRequests(async (request) => `reply to ${request}`);

  mockListeners.get('message')({ json: 'request' }, sendReply);
  await flushPromises();

  expect(sendReply).toHaveBeenCalledWith({ json: 'reply to request' });
});

it('ignores a message that cannot be answered', () => {
  const handler = jest.fn();
  loadWatchSession().subscribeToRequests(handler);

  mockListeners.get('message')({ json: 'request' }, null);

  expect(handler).not.toHaveBeenCalled();
});

it('reads the pairing again when the reachability changes', async () => {
  const listener = jest.fn();
  mockGetIsPaired.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  loadWatchSession().subscribeToPairing(listener);

  mockListeners.get('reachability')();
  await flushPromises();

  expect(listener).toHaveBeenLastCalledWith({ isPaired: true, isAppInstalled: true });
});
