/** Connects the form in dev/public/index.html to the stand-ins, and shows it. */
export function showControls({ adapters, scanner, deviceName }) {
    const { appState, biometrics, cameraPermission, linking, network } = adapters;
    const handlers = {
        appState: ({ value }) => appState.setState(value),
        network: ({ value }) => network.setOnline(value === 'online'),
        biometricHardware: ({ value }) => biometrics.setAvailability({ status: value }),
        biometricResult: ({ value }) => biometrics.setResult(value),
        cameraPermission: ({ value }) => cameraPermission.setStatus(value),
        link: ({ value }) => linking.receiveUrl(value),
        qrImage: ({ files }) => scanner.showImage(files[0]),
    };

    const form = document.getElementById('controls');
    form.addEventListener('change', ({ target }) => handlers[target.name](target));
    form.addEventListener('submit', event => event.preventDefault());
    linking.subscribeToCalls(({ name, value = '' }) => {
        form.elements.lastCall.value = `${name} ${value}`;
    });
    form.elements.deviceName.value = deviceName;
    form.hidden = false;
}
