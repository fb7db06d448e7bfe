export { createAttachments } from './createAttachments';
export { createAttachmentImporter } from './importer';
export { clearTemporaryFiles, eraseAttachmentFiles } from './temporaryFiles';
