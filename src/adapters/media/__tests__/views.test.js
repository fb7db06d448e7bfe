import { createRef } from 'react';
import { render, screen } from '@testing-library/react-native';
import { CameraView as ExpoCameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import Video from 'react-native-video';

import CameraView from '../CameraView';
import VideoPlayer from '../VideoPlayer';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('react-native-video', () => jest.fn(() => null));
jest.mock('expo-camera', () => ({
    CameraView: class extends require('react').Component {
        takePictureAsync = jest.fn(async () => ({ uri: 'file:///cache/Camera/photo.jpg' }));
        recordAsync = jest.fn(async () => ({ uri: 'file:///cache/Camera/video.mov' }));
        render = () => null;
    },
}));

function renderCamera(props) {
    const ref = createRef();
    render(<CameraView ref={ref} facing="back" {...props} />);
    return { camera: ref.current, nativeCamera: screen.UNSAFE_getByType(ExpoCameraView).instance };
}

test('a photo is taken with no EXIF data requested', async () => {
    const { camera, nativeCamera } = renderCamera({ mode: 'photo' });

    expect(await camera.takePhoto()).toEqual({ path: '/cache/Camera/photo.jpg' });
    expect(nativeCamera.takePictureAsync).toHaveBeenCalledWith({ exif: false });
});

test('a video is H.264 and stops at the size limit', async () => {
    const { camera, nativeCamera } = renderCamera({ mode: 'video' });

    expect(await camera.recordVideo({ maxBytes: 1000 })).toEqual({
        path: '/cache/Camera/video.mov',
        mimeType: 'video/quicktime',
    });
    expect(nativeCamera.recordAsync).toHaveBeenCalledWith({ maxFileSize: 1000, codec: 'avc1' });
});

test.each([
    ['photo', { mode: 'picture', flash: 'on', enableTorch: false }],
    ['video', { mode: 'video', flash: 'off', enableTorch: true }],
])('the flash in %s mode sets %j', (mode, expectedProps) => {
    expect(renderCamera({ mode, isFlashOn: true }).nativeCamera.props).toMatchObject(expectedProps);
});

test('the screen stays on while the camera is open', () => {
    useKeepAwake.mockClear();

    renderCamera({ mode: 'video' });

    expect(useKeepAwake).toHaveBeenCalled();
});

test('a video plays neither in the background nor on another screen', () => {
    render(<VideoPlayer uri="file:///video.mp4" />);

    expect(Video.mock.lastCall[0]).toMatchObject({
        source: { uri: 'file:///video.mp4' },
        controls: false,
        playInBackground: false,
        allowsExternalPlayback: false,
        showNotificationControls: false,
    });
});

test('video times are reported in milliseconds', () => {
    const onProgress = jest.fn();
    render(<VideoPlayer uri="file:///video.mp4" onProgress={onProgress} />);

    Video.mock.lastCall[0].onProgress({ currentTime: 1.5 });

    expect(onProgress).toHaveBeenCalledWith(1500);
});
