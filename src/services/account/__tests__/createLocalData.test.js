import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { createAttachmentImporter } from '../../attachments';
import { createLocalData } from '../createLocalData';
import { createSecrets } from '../createSecrets';

test('erasing an account drops its imports, which hold file names and keys', async () => {
    const adapters = createNodeAdapters();
    const attachmentImporter = createAttachmentImporter({ adapters });
    const localData = createLocalData({ adapters, secrets: createSecrets(adapters), attachmentImporter });
    const source = { content: { file_name: 'Lease.pdf' } };
    attachmentImporter.addRefusedSource({ databaseName: 'account' }, source, 'too_many_attachments');

    await localData.erase('account');

    expect(attachmentImporter.listEntries('account')).toEqual([]);
});
