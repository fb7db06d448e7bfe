import { formatDuration } from '~/global/formatting';

/** Returns the position once playback has begun, and the duration before that. */
export function formatPlaybackTime(content, player) {
    const hasStarted = player.isPlaying || player.positionMs > 0;
    return formatDuration(hasStarted ? Math.floor(player.positionMs / 1000) : (content.duration_ms ?? 0) / 1000);
}

export function getPlayButtonProps(player) {
    return player.isPlaying
        ? { icon: 'pause', label: 'Pause voice message', onPress: player.pause }
        : { icon: 'play', label: 'Play voice message', onPress: player.play };
}
