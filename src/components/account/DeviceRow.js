import { formatDate } from '~/global/formatting';

import Fingerprint from '../Fingerprint';
import ListRow from '../ListRow';

/** The server stores no device names, so a device is known by its date and its fingerprint. */
export default function DeviceRow({ device, ...rowProps }) {
    return (
        <ListRow icon="cellphone" title={`Added ${formatDate(device.createdAt)}`} {...rowProps}>
            <Fingerprint value={device.fingerprint} color="textSecondary" isCompact />
        </ListRow>
    );
}
