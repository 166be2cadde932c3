import { advanceTime, applyChange, pressControl } from '@/testing/renderApp';

import { fireEvent, screen } from '@testing-library/react-native';

import { createTombstone } from '@/domain/records/logRecord';
import { buildDayRecord, MOUNT_MARCY_ID } from '@/testing/recordBuilders';

import { APP_SETTINGS_URL } from '../../../dev/systemLinks.fake';
import {
  buildProfileRecord,
  CERTIFICATE_URL as url,
  queryCertificate,
  renderCertificateApp,
} from './testing/certificateApp';

async function saveName(name: string) {
  // The dialog and its one input share an accessible name.
  fireEvent.changeText(screen.getByDisplayValue(/.*/), name);
  await pressControl('Save');
}

describe('content', () => {
  test('has its whole text as the text alternative', async () => {
    await renderCertificateApp({ url });
    const expectedLabel =
      'Certificate of completion, Adirondack 46, Awarded to, Holder Name, ' +
      'for standing on all 46 summits, Round 1 · 1 Jul 2020 – 15 Jun 2024, ' +
      '2 days out · Last peak: Mount Marcy';
    expect(queryCertificate(expectedLabel)).toBeOnTheScreen();
  });

  test('prints the new completion date after the final day is moved', async () => {
    const { logStore } = await renderCertificateApp({ url });
    const movedDay = buildDayRecord({
      id: 'final-day',
      date: '2023-03-04',
      peakIds: [MOUNT_MARCY_ID],
    });
    await applyChange(() => logStore.commitLocalChanges([movedDay]));
    expect(queryCertificate(/– 4 Mar 2023/)).toBeOnTheScreen();
  });

  test('does not scale its text with the system text size', async () => {
    await renderCertificateApp({ url });
    expect(screen.getByText('Holder Name')).toHaveProp('allowFontScaling', false);
  });

  test('is repeated in scalable text at a large text size', async () => {
    const { services } = await renderCertificateApp({ url });
    await applyChange(() => services.accessibilityMonitor.setSettings({ fontScale: 2 }));
    expect(screen.getAllByText('Holder Name', { includeHiddenElements: true })).toHaveLength(2);
  });
});

describe('access', () => {
  test("opens from the list's banner", async () => {
    await renderCertificateApp({ url: '/lists/adirondack-46' });
    await pressControl('Certificate');
    expect(queryCertificate()).toBeOnTheScreen();
  });

  test('is locked for a free user who opens a link', async () => {
    await renderCertificateApp({ url, isPro: false });
    expect(queryCertificate()).toBeNull();
    expect(screen.getByRole('button', { name: 'Unlock certificate' })).toBeOnTheScreen();
  });

  test('disappears when its round reopens while it is shown', async () => {
    const { logStore } = await renderCertificateApp({ url });
    await applyChange(() => logStore.commitLocalChanges([createTombstone('dayOut', 'final-day')]));
    expect(queryCertificate()).toBeNull();
    expect(screen.getByText(/appears when this round is complete/)).toBeOnTheScreen();
  });

  test.each(['', '?listId=unknown&roundNumber=1', '?listId=adirondack-46&roundNumber=2'])(
    'shows "Nothing here" for /certificate%s',
    async (query) => {
      await renderCertificateApp({ url: `/certificate${query}` });
      expect(screen.getByText('Nothing here')).toBeOnTheScreen();
    },
  );
});

describe('name', () => {
  test('asks for a missing name, and saves it as the holder name too', async () => {
    const { readProfile } = await renderCertificateApp({ url, holderName: '' });
    await saveName(' Entered Name ');
    expect(queryCertificate(/Awarded to, Entered Name,/)).toBeOnTheScreen();
    expect(await readProfile()).toMatchObject({ holderName: 'Entered Name' });
  });

  test('offers to add the name in place of sharing when the question is dismissed', async () => {
    await renderCertificateApp({ url, holderName: '' });
    await pressControl('Cancel');
    expect(screen.getByRole('button', { name: 'Add your name' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
  });

  test('corrects the name on this certificate only', async () => {
    const { readProfile } = await renderCertificateApp({ url });
    await pressControl('Edit name');
    await saveName('Corrected Name');
    expect(queryCertificate(/Corrected Name/)).toBeOnTheScreen();
    expect(await readProfile()).toMatchObject({ holderName: 'Holder Name' });
  });

  test('keeps its name when the holder name changes', async () => {
    const { logStore } = await renderCertificateApp({ url });
    await applyChange(() => logStore.commitLocalChanges([buildProfileRecord('Entered Name')]));
    expect(queryCertificate(/Holder Name/)).toBeOnTheScreen();
  });

  test('keeps the typed name and names the cause when the disk is full', async () => {
    const { logStore } = await renderCertificateApp({ url });
    jest.spyOn(logStore, 'commitLocalChanges').mockRejectedValue(new Error('SQLITE_FULL'));
    await pressControl('Edit name');
    await saveName('Corrected Name');
    expect(screen.getByText(/your phone is out of space/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Corrected Name')).toBeOnTheScreen();
  });
});

describe('export', () => {
  async function openCertificate() {
    const { services } = await renderCertificateApp({ url });
    return { ...services, exporter: services.certificateExporter };
  }

  test('shares one PDF when the button is pressed twice quickly', async () => {
    const { exporter } = await openCertificate();
    const shareButton = screen.getByRole('button', { name: 'Share PDF' });
    fireEvent.press(shareButton);
    fireEvent.press(shareButton);
    await advanceTime();
    expect(exporter.exportedCertificates).toMatchObject([
      { destination: 'sharedPdf', title: 'Adirondack 46 · Round 1' },
    ]);
  });

  test('shares an image', async () => {
    const { exporter } = await openCertificate();
    await pressControl('Image');
    await pressControl('Share image');
    expect(exporter.exportedCertificates).toMatchObject([{ destination: 'sharedImage' }]);
  });

  test('saves an image to the library and says so', async () => {
    const { exporter } = await openCertificate();
    await pressControl('Image');
    await pressControl('Save to photo library');
    expect(exporter.exportedCertificates).toMatchObject([{ destination: 'library' }]);
    expect(screen.getByText('Saved to your photo library')).toBeOnTheScreen();
  });

  test('links to the system settings when library access is denied', async () => {
    const { exporter, systemLinks } = await openCertificate();
    exporter.setMode('denied');
    await pressControl('Image');
    await pressControl('Save to photo library');
    await pressControl('Open phone settings');
    expect(systemLinks.openedUrls).toEqual([APP_SETTINGS_URL]);
  });

  test('reports a failed export, which can be tried again', async () => {
    const { exporter } = await openCertificate();
    exporter.setMode('fail');
    await pressControl('Share PDF');
    expect(screen.getByText(/Couldn’t export your certificate/)).toBeOnTheScreen();
    exporter.setMode('succeed');
    await pressControl('Share PDF');
    expect(exporter.exportedCertificates).toHaveLength(1);
  });
});
