import { formatDate, formatTime } from '~/global/formatting';

import Fingerprint from '../Fingerprint';
import ListRow from '../ListRow';

/** The server stores no device names, so a device is known by when it was added and by its fingerprint. */
export default function DeviceRow({ device, ...rowProps }) {
    const title = `Added ${formatDate(device.createdAt)}, ${formatTime(device.createdAt)}`;
    return (
        <ListRow icon="cellphone" title={title} {...rowProps}>
            <Fingerprint value={device.fingerprint} color="textSecondary" isCompact />
        </ListRow>
    );
}
