import { importsChanged, transferChanged, transfersLoaded } from '../reducers/transfers';

export function subscribeToTransfers({ attachments, events }, { dispatch }) {
    const publishTransfer = transfer => dispatch(transferChanged(transfer));
    const publishImports = imports => dispatch(importsChanged(imports));

    dispatch(
        transfersLoaded({
            progressByMessageKey: attachments.getProgressByMessageKey(),
            imports: attachments.listImports(),
        }),
    );
    events.on('transferChanged', publishTransfer);
    events.on('importsChanged', publishImports);
    return () => {
        events.off('transferChanged', publishTransfer);
        events.off('importsChanged', publishImports);
    };
}
