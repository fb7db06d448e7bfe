import { useCallback, useRef, useState } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';

import IconButton from '~/components/IconButton';

import AttachSheet from './preview/AttachSheet';

export default function AttachButton({ conversationId }) {
    const navigation = useNavigation();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const isFocusedRef = useRef(false);

    useFocusEffect(
        useCallback(() => {
            isFocusedRef.current = true;
            return () => {
                isFocusedRef.current = false;
            };
        }, []),
    );

    /** The app can lock while the picker is open. The files then wait in the draft bar. */
    function openPreview() {
        if (isFocusedRef.current) {
            navigation.navigate('AttachmentPreview', { conversationId });
        }
    }

    return (
        <>
            <IconButton icon="paperclip" label="Attach" color="textSecondary" onPress={() => setIsSheetVisible(true)} />
            <AttachSheet
                conversationId={conversationId}
                isVisible={isSheetVisible}
                onDismiss={() => setIsSheetVisible(false)}
                onAdded={openPreview}
            />
        </>
    );
}
