import { createPhotoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const imagePicker = jest.requireMock('expo-image-picker');
const photoPicker = createPhotoPicker();
const PHOTO_URI = 'file:///cache/photo.jpg';
const PICKED_RESULT = { canceled: false, assets: [{ uri: PHOTO_URI }] };

beforeEach(() => {
  jest.resetAllMocks();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  ['undetermined', 'undetermined', []],
  ['denied', 'granted', ['camera']],
  ['granted', 'denied', ['library']],
])(
  'with camera %s and library %s, lists %j as denied',
  async (camera, library, expectedSources) => {
    imagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: camera });
    imagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: library });
    expect(await photoPicker.listDeniedSources()).toEqual(expectedSources);
  },
);

test('does not list the camera as denied while the system can ask again', async () => {
  imagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  imagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'granted' });
  expect(await photoPicker.listDeniedSources()).toEqual([]);
});

test('returns the photo from the camera', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  expect(await photoPicker.pickPhoto('camera')).toEqual({ outcome: 'picked', uri: PHOTO_URI });
});

test('does not open the camera after a refusal', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photoPicker.pickPhoto('camera')).toEqual({ outcome: 'denied' });
  expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('reports a refused storage permission on Android 9 as denied', async () => {
  const error = Object.assign(new Error('rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  imagePicker.launchCameraAsync.mockRejectedValue(error);
  expect(await photoPicker.pickPhoto('camera')).toEqual({ outcome: 'denied' });
});

test('rejects when the camera fails for another reason', async () => {
  imagePicker.launchCameraAsync.mockRejectedValue(new Error('camera unavailable'));
  await expect(photoPicker.pickPhoto('camera')).rejects.toThrow('camera unavailable');
});

test('picks from the library without asking for a permission', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
  expect(await photoPicker.pickPhoto('library')).toEqual({ outcome: 'picked', uri: PHOTO_URI });
  expect(imagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a cancelled pick', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.pickPhoto('library')).toEqual({ outcome: 'cancelled' });
});

test.each([
  [PICKED_RESULT, PHOTO_URI],
  [null, null],
  [{ code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'failed' }, null],
])('recovers the pending result %j as %s', async (pendingResult, expectedUri) => {
  imagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);
  expect(await photoPicker.recoverPendingPhoto()).toBe(expectedUri);
});
