import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import AppText from '~/components/AppText';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import LoadingState from '~/components/LoadingState';
import Screen from '~/components/Screen';
import SearchField from '~/components/SearchField';
import SectionTitle from '~/components/SectionTitle';
import { useCurrentTime } from '~/components/useCurrentTime';
import { SPACING } from '~/global/theme';

import SearchResultRow from './SearchResultRow';
import { MAX_MESSAGE_RESULT_COUNT, useSearchResults } from './useSearchResults';

function createSection(title, items) {
    return items.length > 0 ? [{ type: 'title', key: title, title }, ...items] : [];
}

function createListItems({ conversations, messages }) {
    return [
        ...createSection(
            'Chats',
            conversations.map(({ id }) => ({ type: 'conversation', key: id, conversationId: id })),
        ),
        ...createSection(
            'Messages',
            messages.map(message => ({
                type: 'message',
                key: message.key,
                conversationId: message.conversationId,
                message,
            })),
        ),
    ];
}

function ResultsFooter({ results }) {
    if (!results.isComplete) {
        return <LoadingState label="Searching…" />;
    }
    return (
        results.messages.length === MAX_MESSAGE_RESULT_COUNT && (
            <AppText variant="subhead" color="textSecondary" align="center" style={styles.footer}>
                These are the first {MAX_MESSAGE_RESULT_COUNT} matches. Add a word to narrow them down.
            </AppText>
        )
    );
}

export default function SearchScreen({ navigation }) {
    const now = useCurrentTime();
    const [text, setText] = useState('');
    const query = text.trim();
    const results = useSearchResults(query);
    const items = createListItems(results);
    const openResult = useCallback(params => navigation.navigate('Conversation', params), [navigation]);

    function renderItem({ item }) {
        if (item.type === 'title') {
            return <SectionTitle>{item.title}</SectionTitle>;
        }
        return (
            <SearchResultRow
                conversationId={item.conversationId}
                message={item.message}
                query={results.query}
                now={now}
                onPress={openResult}
            />
        );
    }

    function renderContent() {
        if (query === '') {
            return (
                <EmptyState
                    icon="magnify"
                    title="Search your chats"
                    description="Find a name or a message. The search never leaves this device."
                />
            );
        }
        if (results.error) {
            return <ErrorState title="The search stopped" error={results.error} onRetry={results.retry} />;
        }
        if (results.isComplete && items.length === 0) {
            return (
                <EmptyState
                    icon="text-search"
                    tone="neutral"
                    title="No results"
                    description="Check the spelling, or try fewer words."
                />
            );
        }
        return (
            <FlashList
                data={items}
                renderItem={renderItem}
                keyExtractor={item => item.key}
                getItemType={item => item.type}
                ListFooterComponent={<ResultsFooter results={results} />}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
            />
        );
    }

    const header = (
        <Header>
            <SearchField
                label="Search chats and messages"
                placeholder="Search"
                value={text}
                onChangeText={setText}
                autoFocus
                style={styles.field}
            />
        </Header>
    );

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <Screen header={header}>{renderContent()}</Screen>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    field: { marginRight: SPACING.sm },
    footer: { padding: SPACING.xl },
});
