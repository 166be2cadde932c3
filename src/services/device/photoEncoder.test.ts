import { encodePhoto } from './photoEncoder';

const mockContext = {
  renderAsync: jest.fn(),
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///camera/original.heic';

function queueRenderedImage(width: number, height: number) {
  const uri = `file:///cache/${width}x${height}.jpg`;
  const image = { width, height, saveAsync: jest.fn(async () => ({ uri })), release: jest.fn() };
  mockContext.renderAsync.mockResolvedValueOnce(image);
  return image;
}

beforeEach(() => jest.clearAllMocks());

test('limits the width of a landscape photo', async () => {
  queueRenderedImage(4000, 3000);
  queueRenderedImage(2048, 1536);
  expect(await encodePhoto(SOURCE_URI)).toBe('file:///cache/2048x1536.jpg');
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 2048 });
});

test('limits the height of a portrait photo', async () => {
  queueRenderedImage(3000, 4000);
  queueRenderedImage(1536, 2048);
  await encodePhoto(SOURCE_URI);
  expect(mockContext.resize).toHaveBeenCalledWith({ height: 2048 });
});

test('re-encodes a small photo as JPEG without resizing it', async () => {
  const image = queueRenderedImage(800, 600);
  await encodePhoto(SOURCE_URI);
  expect(mockContext.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('releases native memory when saving fails', async () => {
  const image = queueRenderedImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(encodePhoto(SOURCE_URI)).rejects.toThrow('ENOSPC');
  expect(image.release).toHaveBeenCalled();
  expect(mockContext.release).toHaveBeenCalled();
});
