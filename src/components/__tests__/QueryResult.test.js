import { act } from '@testing-library/react-native';

import { AppError } from '~/global/errors';

import { renderWithProviders } from '../../../dev/testing/renderScreen';
import QueryResult from '../QueryResult';

test('a failed query runs again when the connection returns', async () => {
    const query = { isError: true, error: new AppError('network_unreachable'), refetch: jest.fn() };
    const { messenger } = renderWithProviders(<QueryResult query={query} />);

    await act(async () => messenger.events.emit('connectionChanged', 'online'));

    expect(query.refetch).toHaveBeenCalledTimes(1);
});
