import { useSelector } from 'react-redux';

import { useServices } from '~/store/hooks';

/** The server that the forms use. The selector runs again whenever the settings or the session change. */
export function useServerUrl() {
    const { account } = useServices();
    return useSelector(() => account.getServerUrl());
}
