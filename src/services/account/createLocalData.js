import { eraseAttachmentFiles } from '../attachments';

/** Erases what accounts have left on this device. */
export function createLocalData({ adapters, secrets, settings, attachmentImporter }) {
    /** The keys go first: whatever an interruption leaves behind can no longer be decrypted. */
    async function erase(namespace) {
        await secrets.remove(namespace, 'keys');
        await adapters.keyValueStorage.open(namespace).clear();
        attachmentImporter.listEntries(namespace).forEach(entry => attachmentImporter.removeEntry(entry.fileId));
        await eraseAttachmentFiles(adapters, namespace);
        await secrets.erase(namespace);
    }

    async function eraseAll() {
        await secrets.clearCurrentNamespace();
        for (const namespace of await secrets.listNamespaces()) {
            await erase(namespace);
        }
    }

    /** iOS keeps secure storage when the app is uninstalled. */
    async function eraseIfReinstalled() {
        if (!settings.get().isInstalled) {
            await eraseAll();
            await settings.update({ isInstalled: true });
        }
    }

    async function hasAny() {
        return (await secrets.listNamespaces()).length > 0;
    }

    return { erase, eraseAll, eraseIfReinstalled, hasAny };
}
