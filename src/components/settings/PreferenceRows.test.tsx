import {
  applyChange,
  enterText,
  launchApp,
  navigateTo,
  pressControl,
  renderApp,
  type TestServices,
} from '@/testing/renderApp';

import { fireEvent, screen } from '@testing-library/react-native';

import { BEN_NEVIS_ID } from '@/testing/builders';
import { buildActivationRecords, buildDayRecord } from '@/testing/recordBuilders';

const NAME_LABEL = 'Name on certificates';

function setAmericanLocale(services: TestServices) {
  services.getDeviceLocale = () => ({ languageTags: ['en-US'], regionCode: 'US' });
}

describe('heights', () => {
  test('default to metres in Britain', async () => {
    await renderApp({ url: '/settings' });
    expect(screen.getByRole('radio', { name: 'Metres' })).toBeChecked();
  });

  test('default to feet in the United States', async () => {
    await renderApp({ url: '/settings', prepareServices: setAmericanLocale });
    expect(screen.getByRole('radio', { name: 'Feet' })).toBeChecked();
  });

  test('keep the chosen unit over the region after a restart', async () => {
    const { services } = await renderApp({ url: '/settings', prepareServices: setAmericanLocale });
    await pressControl('Metres');
    await launchApp(services, '/settings');
    expect(screen.getByRole('radio', { name: 'Metres' })).toBeChecked();
  });

  test('use the chosen unit on every screen', async () => {
    const records = [...buildActivationRecords('munros'), buildDayRecord()];
    await renderApp({ url: '/stats', records });
    await pressControl('Settings');
    await pressControl('Feet');
    await pressControl('Back');
    expect(screen.getByText('4,411 ft of height climbed')).toBeOnTheScreen();

    for (const href of ['/lists/munros', `/peaks/${BEN_NEVIS_ID}`, `/map?peakId=${BEN_NEVIS_ID}`]) {
      await navigateTo(href);
      expect(screen.getByText('4,411 ft')).toBeOnTheScreen();
    }
  });
});

describe('the language', () => {
  async function chooseFrench() {
    const app = await renderApp({ url: '/settings' });
    await pressControl('Language, English');
    await enterText('Search languages', 'french');
    await pressControl(/^Français/);
    return app;
  }

  test('changes at once', async () => {
    await chooseFrench();
    expect(screen.getByRole('button', { name: 'Langue, Français' })).toBeOnTheScreen();
  });

  test('is kept after a restart', async () => {
    const { services } = await chooseFrench();
    await launchApp(services, '/settings');
    expect(screen.getByRole('button', { name: 'Langue, Français' })).toBeOnTheScreen();
  });
});

describe('the name on certificates', () => {
  async function enterName(name: string) {
    const app = await renderApp({ url: '/settings' });
    await pressControl(`${NAME_LABEL}, Not set`);
    await applyChange(() => fireEvent.changeText(screen.getByDisplayValue(''), name));
    return app;
  }

  test('is saved without surrounding spaces', async () => {
    await enterName('  Holder Name ');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: `${NAME_LABEL}, Holder Name` })).toBeOnTheScreen();
  });

  test('is unchanged after Cancel', async () => {
    await enterName('Holder Name');
    await pressControl('Cancel');
    expect(screen.getByRole('button', { name: `${NAME_LABEL}, Not set` })).toBeOnTheScreen();
  });

  test('writes no record when it is saved unchanged', async () => {
    const { runtime } = await enterName(' ');
    const commitLocalChanges = jest.spyOn(runtime.logStore, 'commitLocalChanges');
    await pressControl('Save');
    expect(commitLocalChanges).not.toHaveBeenCalled();
  });

  test('survives a dismissal that the user does not confirm', async () => {
    await enterName('Holder Name');
    await applyChange(() =>
      fireEvent(screen.getByDisplayValue('Holder Name'), 'accessibilityEscape'),
    );
    await pressControl('Keep editing');
    expect(screen.getByDisplayValue('Holder Name')).toBeOnTheScreen();
  });

  test('stays in the dialog with the cause when the save fails', async () => {
    const { runtime } = await enterName('Holder Name');
    jest
      .spyOn(runtime.logStore, 'commitLocalChanges')
      .mockRejectedValue(new Error('database or disk is full'));
    await pressControl('Save');
    expect(screen.getByText(/your phone is out of space/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Holder Name')).toBeOnTheScreen();
  });
});
