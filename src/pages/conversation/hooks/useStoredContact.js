import { useEffect, useState } from 'react';

import { showErrorToast } from '~/components/toast';
import { useMessenger, useMessengerEvent } from '~/store/hooks';

/** The stored contact for `accountId`, kept current. Null while it loads, and when `accountId` is null. */
export function useStoredContact(accountId) {
    const { contacts } = useMessenger();
    const [contact, setContact] = useState(null);

    useEffect(() => {
        if (accountId) {
            contacts.get(accountId).then(setContact, showErrorToast);
        }
    }, [contacts, accountId]);

    useMessengerEvent('contactChanged', changedContact => {
        if (changedContact.accountId === accountId) {
            setContact(changedContact);
        }
    });

    return contact?.accountId === accountId ? contact : null;
}
