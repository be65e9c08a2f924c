import { advanceTimers, startServices } from '../../../support/startServices';

it("starts in the device's first supported language", async () => {
  const { services } = await startServices({ device: { languageTags: ['de-DE', 'es-MX'] } });

  expect(services.locale.t('controls.spaMode')).toBe('Modo spa');
});

it('starts in the stored language', async () => {
  const { services } = await startServices({ preferences: { language: 'fr' } });

  expect(services.locale.t('controls.spaMode')).toBe('Mode spa');
});

it('has applied a new language when it notifies its subscribers', async () => {
  const { services } = await startServices();
  const texts = [];
  services.stores.locale.subscribe(() => texts.push(services.locale.t('bodies.pool')));

  services.stores.preferences.setState({ language: 'fr' });

  expect(texts).toEqual(['Piscine']);
});

it('does not notify its subscribers of another preference', async () => {
  const { services } = await startServices();
  const listener = jest.fn();
  services.stores.locale.subscribe(listener);

  services.stores.preferences.setState({ units: 'C' });

  expect(listener).not.toHaveBeenCalled();
});

it("reads the device's settings again on returning to the foreground", async () => {
  const { services, platform } = await startServices();

  platform.device.uses24HourClock = true;
  platform.setForeground(true);
  await advanceTimers(0);

  expect(services.locale.formatters.formatMinuteOfDay(19 * 60)).toBe('19:00');
});

it.each(['<b>Tom & "Jo"</b>', '$t(appName)', '{{name}}', "$& $'"])(
  'interpolates the name %s unchanged',
  async (name) => {
    const { services } = await startServices();

    expect(services.locale.t('writes:circuit.on', { name })).toBe(`${name}: on`);
  },
);
