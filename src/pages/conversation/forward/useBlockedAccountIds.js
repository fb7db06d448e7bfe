import { useEffect, useState } from 'react';

import { showErrorToast } from '~/components/toast';
import { useMessenger } from '~/store/hooks';

export function useBlockedAccountIds() {
    const { contacts } = useMessenger();
    const [accountIds, setAccountIds] = useState([]);

    useEffect(() => {
        contacts
            .listBlocked()
            .then(blocked => setAccountIds(blocked.map(({ accountId }) => accountId)), showErrorToast);
    }, [contacts]);

    return accountIds;
}
