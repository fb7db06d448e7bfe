/** Starts a MediaRecorder. `finished` resolves to the recorded Blob after `stop()`. */
export function startStreamRecording(stream, mimeType) {
    const recorder = new MediaRecorder(stream, { mimeType });
    const finished = new Promise(resolve => {
        recorder.ondataavailable = event => resolve(event.data);
    });
    recorder.start();
    return { finished, stop: () => recorder.stop() };
}

export function stopStream(stream) {
    stream.getTracks().forEach(track => track.stop());
}
