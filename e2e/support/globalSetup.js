import { buildStaticPreview } from '../../dev/preview/staticPreview';
import { getServerBinary } from '../../dev/server/serverProcess';

export default function buildServerAndPreview() {
    getServerBinary();
    buildStaticPreview();
}
