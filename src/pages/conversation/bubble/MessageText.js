import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '~/components/AppText';

import { useConversationContext } from '../ConversationContext';
import { getBubbleColors } from './bubbleStyle';
import { isRightToLeft, splitLinks } from './textAnalysis';
import TextWithFooter from './TextWithFooter';

export default function MessageText({ message, onOpenMenu }) {
    const { isRequest, openOverlay } = useConversationContext();
    const bubbleColors = getBubbleColors(message.isOutgoing);
    const { text } = message.content;
    const segments = useMemo(() => (isRequest ? [{ text, url: null }] : splitLinks(text)), [isRequest, text]);

    return (
        <TextWithFooter
            message={message}
            color={bubbleColors.text}
            isRightToLeft={isRightToLeft(text)}
            onOpenMenu={onOpenMenu}
        >
            {segments.map((segment, index) =>
                segment.url ? (
                    <AppText
                        key={index}
                        role="link"
                        color={bubbleColors.link}
                        style={styles.link}
                        onPress={() => openOverlay({ type: 'link', url: segment.url })}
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
