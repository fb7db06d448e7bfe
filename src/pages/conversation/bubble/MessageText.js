import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import AppText from '~/components/AppText';
import { parseInviteCode } from '~/global/inviteCodes';

import { useConversationContext } from '../ConversationContext';
import { getBubbleColors } from './bubbleStyle';
import { isRightToLeft, splitLinks } from './textAnalysis';
import TextWithFooter from './TextWithFooter';

export default function MessageText({ message, style, onOpenMenu }) {
    const navigation = useNavigation();
    const { isRequest, openOverlay } = useConversationContext();
    const bubbleColors = getBubbleColors(message.isOutgoing);
    const { text } = message.content;
    const segments = useMemo(() => (isRequest ? [{ text, url: null }] : splitLinks(text)), [isRequest, text]);

    function openLink(url) {
        if (parseInviteCode(url)) {
            navigation.navigate('Profile', { code: url });
        } else {
            openOverlay({ type: 'link', url });
        }
    }

    return (
        <TextWithFooter
            message={message}
            color={bubbleColors.text}
            isRightToLeft={isRightToLeft(text)}
            style={style}
            onOpenMenu={onOpenMenu}
        >
            {segments.map((segment, index) =>
                segment.url ? (
                    <AppText
                        key={index}
                        role="link"
                        color={bubbleColors.link}
                        style={styles.link}
                        onPress={() => openLink(segment.url)}
                        onLongPress={onOpenMenu}
                    >
                        {segment.text}
                    </AppText>
                ) : (
                    segment.text
                ),
            )}
        </TextWithFooter>
    );
}

const styles = StyleSheet.create({
    link: { textDecorationLine: 'underline' },
});
