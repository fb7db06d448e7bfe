import { removeLibraryCopies } from '../temporaryFiles';

test('a library copy that cannot be removed does not fail the others', async () => {
    const remove = jest.fn().mockRejectedValueOnce(new Error('operation not permitted'));
    const files = { listLibraryCopies: async () => ['/tmp/system', '/tmp/photo.jpg'], remove };

    await removeLibraryCopies(files);

    expect(remove).toHaveBeenCalledWith('/tmp/photo.jpg');
});
