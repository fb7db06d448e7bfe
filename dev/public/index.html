<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Tacet</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/preview.css" />
    </head>
    <body>
        <div id="root"></div>
        <form id="controls" aria-label="Device controls" autocomplete="off" hidden>
            <strong>Device: <output name="deviceName"></output></strong>
            <label>
                App state
                <select name="appState">
                    <option value="active">Foreground</option>
                    <option value="inactive">App switcher</option>
                    <option value="background">Background</option>
                </select>
            </label>
            <label>
                Network
                <select name="network">
                    <option value="online">Online</option>
                    <option value="offline">Offline</option>
                </select>
            </label>
            <label>
                Biometric hardware
                <select name="biometricHardware">
                    <option value="available">Available</option>
                    <option value="not_enrolled">Not enrolled</option>
                    <option value="no_hardware">None</option>
                </select>
            </label>
            <label>
                Biometric result
                <select name="biometricResult">
                    <option value="success">Success</option>
                    <option value="cancelled">Cancelled</option>
                    <option value="failed">Failed</option>
                    <option value="locked_out">Locked out</option>
                </select>
            </label>
            <label>
                Camera permission
                <select name="cameraPermission">
                    <option value="granted">Granted</option>
                    <option value="undetermined">Not asked yet</option>
                    <option value="denied">Denied</option>
                </select>
            </label>
            <label>Show an image to the scanner <input name="qrImage" type="file" accept="image/*" /></label>
            <label>Open a link <input name="link" placeholder="tacet://… then Enter" /></label>
            <label>Last handed to the system <output name="lastCall">Nothing</output></label>
        </form>
        <script src="/dev/index.bundle?platform=web&dev=true"></script>
    </body>
</html>
