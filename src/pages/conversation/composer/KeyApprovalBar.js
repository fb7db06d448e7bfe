import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import Banner from '~/components/Banner';
import { showErrorToast } from '~/components/toast';
import { SPACING } from '~/global/theme';
import { useMessenger, useMessengerEvent } from '~/store/hooks';

import { useConversationContext } from '../ConversationContext';

/** Holds sending while a verified contact has a key that the user has neither scanned nor accepted. */
export default function KeyApprovalBar() {
    const navigation = useNavigation();
    const { contacts } = useMessenger();
    const { conversationId } = useConversationContext();
    const [contact, setContact] = useState(null);

    const loadContact = useCallback(() => {
        contacts.listAwaitingApproval(conversationId).then(([first]) => setContact(first), showErrorToast);
    }, [contacts, conversationId]);

    useEffect(loadContact, [loadContact]);
    useMessengerEvent('contactChanged', loadContact);
    useMessengerEvent('roomChanged', loadContact);

    if (!contact) {
        return null;
    }
    const { accountId, username } = contact;
    return (
        <Banner
            tone="warning"
            icon="shield-alert"
            title={`${username} has a new device`}
            text="Your messages wait until you verify it or accept it."
            style={styles.banner}
            actions={[
                { label: 'Verify', onPress: () => navigation.navigate('VerifyContact', { accountId }) },
                { label: 'Accept and send', onPress: () => contacts.acceptKeys(accountId).catch(showErrorToast) },
            ]}
        />
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: SPACING.md, marginTop: SPACING.xs },
});
