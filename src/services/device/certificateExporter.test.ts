import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createCertificateExporter } from './certificateExporter';
import { clearFileSystem } from './testing/clearFileSystem';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => btoa('png bytes')) }));

const mediaLibrary = jest.requireMock('expo-media-library');
const exporter = createCertificateExporter();
const IMAGE = { viewRef: { current: null }, pixelSize: { width: 2400, height: 1800 } };
const imageFile = new File(Paths.cache, 'exports/Munros.png');

beforeEach(() => {
  jest.clearAllMocks();
  clearFileSystem();
});

test('reads a bundled font as base64', async () => {
  const fontFile = new File(Paths.cache, 'font.ttf');
  fontFile.write('font bytes');
  const fontAsset = { downloadAsync: async () => ({ localUri: fontFile.uri }) };
  jest.requireMock('expo-asset').Asset.fromModule.mockReturnValue(fontAsset);
  expect(await exporter.readFontBase64(1)).toBe(btoa('font bytes'));
});

test('shares the printed PDF under its title', async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('pdf bytes');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

  await exporter.sharePdf({ html: '<p>', pageSize: { width: 842, height: 595 } }, 'Munros/Tops');

  const sharedFile = new File(Paths.cache, 'exports/Munros Tops.pdf');
  expect(shareAsync).toHaveBeenCalledWith(
    sharedFile.uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  expect(await sharedFile.text()).toBe('pdf bytes');
});

test('shares the captured image under its title', async () => {
  await exporter.shareImage(IMAGE, 'Munros');
  expect(shareAsync).toHaveBeenCalledWith(
    imageFile.uri,
    expect.objectContaining({ mimeType: 'image/png' }),
  );
  expect(await imageFile.text()).toBe('png bytes');
});

test('gives the capture size in the unit of the platform', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  await exporter.shareImage(IMAGE, 'Munros');
  const expectedSize = Platform.OS === 'ios' ? { width: 800, height: 600 } : IMAGE.pixelSize;
  expect(captureRef).toHaveBeenCalledWith(IMAGE.viewRef, expect.objectContaining(expectedSize));
});

test('saves the image with write-only access', async () => {
  mediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await exporter.saveImageToLibrary(IMAGE, 'Munros')).toBe('saved');
  expect(mediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(mediaLibrary.Asset.create).toHaveBeenCalledWith(imageFile.uri);
});

test('saves nothing when access is denied', async () => {
  mediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await exporter.saveImageToLibrary(IMAGE, 'Munros')).toBe('denied');
  expect(mediaLibrary.Asset.create).not.toHaveBeenCalled();
});
