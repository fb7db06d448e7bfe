import { getServerBinary } from '../../server/serverProcess';

/** Builds the server once, before the workers start. */
export default function buildServer() {
    getServerBinary();
}
