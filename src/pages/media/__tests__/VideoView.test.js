import { useImperativeHandle } from 'react';
import { act, fireEvent, screen } from '@testing-library/react-native';

import VideoView from '../common/VideoView';
import { renderMedia } from './renderMedia';

function renderVideo() {
    const seekTo = jest.fn();
    const VideoPlayer = jest.fn(function VideoPlayerMock({ ref }) {
        useImperativeHandle(ref, () => ({ seekTo }));
        return null;
    });
    renderMedia(VideoView, { adapters: { VideoPlayer } });
    const getPlayerProps = () => VideoPlayer.mock.lastCall[0];
    act(() => getPlayerProps().onLoad(60_000));
    return { seekTo, getPlayerProps };
}

test('the pause button pauses the player', () => {
    const { getPlayerProps } = renderVideo();

    fireEvent.press(screen.getByRole('button', { name: 'Pause video' }));

    expect(getPlayerProps().isPaused).toBe(true);
});

test('the time follows the player', () => {
    const { getPlayerProps } = renderVideo();

    act(() => getPlayerProps().onProgress(12_400));

    expect(screen.getByText('0:12 / 1:00')).toBeOnTheScreen();
});

test('a finished video is ready to play from the start', () => {
    const { seekTo, getPlayerProps } = renderVideo();

    act(() => getPlayerProps().onEnd());

    expect(seekTo).toHaveBeenCalledWith(0);
    expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen();
});
