import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { createImages } from '../images';

jest.mock('expo-image', () => ({
    Image: { generateThumbhashAsync: jest.fn(async () => 'hash'), clearDiskCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));

const OPTIONS = { maxDimension: 1000, format: 'jpeg', quality: 0.85 };

const images = createImages();

function mockImage(size) {
    const image = {
        ...size,
        release: jest.fn(),
        saveAsync: jest.fn(async () => ({ uri: 'file:///cache/out.jpg', ...size })),
    };
    const context = { resize: jest.fn(() => context), renderAsync: async () => image, release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { context, image };
}

test('a small photo is encoded again at its own size', async () => {
    const { context, image } = mockImage({ width: 800, height: 600 });

    expect(await images.reencode('/in.jpg', OPTIONS)).toEqual({ path: '/cache/out.jpg', width: 800, height: 600 });
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
    expect(context.resize).not.toHaveBeenCalled();
});

test.each([
    [{ width: 4000, height: 3000 }, { width: 1000 }],
    [{ width: 3000, height: 4000 }, { height: 1000 }],
])('a photo of %j is resized by its longer side', async (size, expectedResize) => {
    const { context } = mockImage(size);

    await images.reencode('/in.jpg', OPTIONS);

    expect(context.resize).toHaveBeenCalledWith(expectedResize);
});

test('a thumbhash is computed from 100 pixels and leaves nothing in the image cache', async () => {
    const { context } = mockImage({ width: 800, height: 600 });

    expect(await images.computeThumbhash('/in.jpg')).toBe('hash');
    expect(context.resize).toHaveBeenCalledWith({ width: 100 });
    expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('the extracted video frame is the first', async () => {
    getThumbnailAsync.mockResolvedValue({ uri: 'file:///cache/frame.jpg', width: 360, height: 640 });

    expect(await images.extractVideoFrame('/in.mp4')).toEqual({ path: '/cache/frame.jpg', width: 360, height: 640 });
    expect(getThumbnailAsync).toHaveBeenCalledWith('file:///in.mp4', { time: 0, quality: 0.7 });
});
