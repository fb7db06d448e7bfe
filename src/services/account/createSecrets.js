import { Buffer } from 'buffer';

const NAMESPACE_INDEX_NAME = 'namespaces';
const CURRENT_NAMESPACE_NAME = 'currentNamespace';
const NAMESPACE_HASH_BYTES = 16;

/**
 * The items of one account. They are separate so that a locked app can read its lockout without loading a key.
 *
 * - `profile`: `{serverUrl, accountId, username}`
 * - `keys`: `{deviceKeyId, publicKey, privateKey, deviceSecret, storageKey}`, with bytes in base64
 * - `token`: the session token
 * - `verifier`: see passwordVerifier.js
 * - `isBiometricsEnabled`
 * - `lockout`: `{failureCount, remainingMs}`
 */
const ITEM_NAMES = ['token', 'keys', 'verifier', 'isBiometricsEnabled', 'lockout', 'profile'];

/**
 * Everything in secure storage. An account's items, like its database, are under a namespace derived from the server
 * origin and the account ID. Secure storage cannot list its items, so an index records the namespaces.
 */
export function createSecrets({ secureStorage, crypto }) {
    const readJson = async name => JSON.parse(await secureStorage.get(name));
    const writeJson = (name, value) => secureStorage.set(name, JSON.stringify(value));

    const get = (namespace, itemName) => readJson(`${namespace}.${itemName}`);
    const set = (namespace, itemName, value) => writeJson(`${namespace}.${itemName}`, value);
    const remove = (namespace, itemName) => secureStorage.remove(`${namespace}.${itemName}`);

    async function computeNamespace({ serverUrl, accountId }) {
        const digest = await crypto.digestSha256(crypto.encodeUtf8(JSON.stringify([serverUrl, accountId])));
        return `account-${Buffer.from(digest.subarray(0, NAMESPACE_HASH_BYTES)).toString('hex')}`;
    }

    /** Newest first. */
    async function listNamespaces() {
        return (await readJson(NAMESPACE_INDEX_NAME)) ?? [];
    }

    async function findNamespace({ serverUrl, username }) {
        for (const namespace of await listNamespaces()) {
            const profile = await get(namespace, 'profile');
            if (profile?.serverUrl === serverUrl && profile.username === username) {
                return namespace;
            }
        }
        return null;
    }

    /** The index is written first, so that an interrupted call leaves no item that `erase` cannot find. */
    async function save(namespace, items) {
        await writeJson(NAMESPACE_INDEX_NAME, [...new Set([namespace, ...(await listNamespaces())])]);
        for (const [itemName, value] of Object.entries(items)) {
            await set(namespace, itemName, value);
        }
    }

    async function erase(namespace) {
        for (const itemName of ITEM_NAMES) {
            await remove(namespace, itemName);
        }
        const otherNamespaces = (await listNamespaces()).filter(candidate => candidate !== namespace);
        await (otherNamespaces.length > 0
            ? writeJson(NAMESPACE_INDEX_NAME, otherNamespaces)
            : secureStorage.remove(NAMESPACE_INDEX_NAME));
    }

    return {
        get,
        set,
        remove,
        save,
        erase,
        computeNamespace,
        listNamespaces,
        findNamespace,
        getCurrentNamespace: () => readJson(CURRENT_NAMESPACE_NAME),
        setCurrentNamespace: namespace => writeJson(CURRENT_NAMESPACE_NAME, namespace),
        clearCurrentNamespace: () => secureStorage.remove(CURRENT_NAMESPACE_NAME),
    };
}
