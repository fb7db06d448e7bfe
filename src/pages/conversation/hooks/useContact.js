import { useEffect } from 'react';

import { useMessenger } from '~/store/hooks';

import { useStoredContact } from './useStoredContact';

/** As `useStoredContact`, and also asks the server for new keys and for a deleted account. */
export function useContact(accountId) {
    const { contacts } = useMessenger();
    const contact = useStoredContact(accountId);

    useEffect(() => {
        if (accountId) {
            // Offline the stored contact stands, and sending checks again.
            contacts.refresh(accountId).catch(() => {});
        }
    }, [contacts, accountId]);

    return contact;
}
