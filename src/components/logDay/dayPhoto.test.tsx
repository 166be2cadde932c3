import {
  enterText,
  launchApp,
  pressControl,
  renderApp,
  type RenderAppOptions,
} from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { listDayOuts } from '@/db/dayOutRepository';
import { BEN_NEVIS_ID } from '@/testing/builders';

import { SAMPLE_PHOTO_URI } from '../../../dev/photoPicker.fake';
import { APP_SETTINGS_URL } from '../../../dev/systemLinks.fake';

async function openPhotoSheet(prepareServices?: RenderAppOptions['prepareServices']) {
  const app = await renderApp({ url: `/log-day?peakIds=${BEN_NEVIS_ID}`, prepareServices });
  await pressControl('Add photo');
  return { ...app, readDays: () => listDayOuts(app.runtime.logStore.database) };
}

test('saves a day with the photo that the camera took', async () => {
  const { services, readDays } = await openPhotoSheet();
  await pressControl('Take a photo');
  await pressControl('Save day');
  const [photoPath] = await services.photoStore.listPhotoPaths();
  expect(await readDays()).toMatchObject([{ photoPath }]);
});

test('acceptance 10: denied photo access is explained with a link to settings, and the day saves', async () => {
  const { services, readDays } = await openPhotoSheet(({ photoPicker }) =>
    photoPicker.setMode('denied'),
  );
  expect(screen.getByText(/Cairnbook needs access to add a summit photo/)).toBeOnTheScreen();

  await pressControl('Open phone settings');
  expect(services.systemLinks.openedUrls).toEqual([APP_SETTINGS_URL]);

  await pressControl('Save day');
  expect(await readDays()).toMatchObject([{ photoPath: null }]);
});

test('explains at once when the camera is denied at the system prompt', async () => {
  await openPhotoSheet(({ photoPicker }) => photoPicker.setMode('deniedAtPrompt'));
  await pressControl('Take a photo');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
});

test('keeps the library usable while the camera is denied', async () => {
  await openPhotoSheet(({ photoPicker }) => photoPicker.setMode('denied'));
  await pressControl('Choose from library');
  expect(screen.getByRole('button', { name: 'Summit photo' })).toBeOnTheScreen();
});

test('reports a photo that cannot be added', async () => {
  await openPhotoSheet(({ photoPicker }) => photoPicker.setMode('fail'));
  await pressControl('Take a photo');
  expect(screen.getByText(/Couldn’t add that photo/)).toBeOnTheScreen();
});

test('removes the photo of an abandoned form at the next launch', async () => {
  const { services } = await openPhotoSheet();
  await pressControl('Take a photo');
  await launchApp(services);
  expect(await services.photoStore.listPhotoPaths()).toEqual([]);
});

test('keeps the photo of a saved day at the next launch', async () => {
  const { services } = await openPhotoSheet();
  await pressControl('Take a photo');
  await pressControl('Save day');
  await launchApp(services);
  expect(await services.photoStore.listPhotoPaths()).toHaveLength(1);
});

test('reopens the form with its input and photo after the app was ended behind the camera', async () => {
  const { services } = await renderApp({ url: `/log-day?peakIds=${BEN_NEVIS_ID}` });
  jest.spyOn(services.photoPicker, 'pickPhoto').mockReturnValue(new Promise(() => {}));
  await enterText('Notes', 'Windy on top');
  await pressControl('Add photo');
  await pressControl('Take a photo');

  services.photoPicker.setPendingPhoto(SAMPLE_PHOTO_URI);
  const { runtime } = await launchApp(services);
  await pressControl('Save day');

  expect(await listDayOuts(runtime.logStore.database)).toMatchObject([
    { peakIds: [BEN_NEVIS_ID], notes: 'Windy on top', photoPath: expect.any(String) },
  ]);
});
