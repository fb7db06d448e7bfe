import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';

import AppButton from '~/components/AppButton';
import EmptyState from '~/components/EmptyState';
import Header from '~/components/Header';
import QueryResult from '~/components/QueryResult';
import Screen from '~/components/Screen';
import { SPACING } from '~/global/theme';

import { usePendingJoinRequests } from '../roomQueries';
import DecisionButtons from './DecisionButtons';
import RequesterRow from './RequesterRow';

/** Decides a selection of requests. A request that arrives while the screen is open is never selected for the admin. */
export default function JoinRequestsScreen({ navigation, route }) {
    const { query, decision } = usePendingJoinRequests(route.params.conversationId);
    const [checkedIds, setCheckedIds] = useState(new Set());
    const requests = query.data ?? [];
    const requestIds = requests.map(request => request.id);
    const selectedIds = requestIds.filter(id => checkedIds.has(id));
    const isAllSelected = selectedIds.length === requests.length;

    function toggleRequest(id) {
        setCheckedIds(
            new Set(checkedIds.has(id) ? selectedIds.filter(selectedId => selectedId !== id) : [...selectedIds, id]),
        );
    }

    function renderRequest({ item: request }) {
        return (
            <RequesterRow
                request={request}
                role="checkbox"
                isSelected={checkedIds.has(request.id)}
                onPress={() => toggleRequest(request.id)}
            />
        );
    }

    function renderContent() {
        if (requests.length === 0) {
            return (
                <EmptyState
                    icon="check"
                    title="All caught up"
                    description="New requests show up here and in Chats."
                    actionLabel="Done"
                    onAction={() => navigation.goBack()}
                />
            );
        }
        return (
            <>
                <FlashList data={requests} renderItem={renderRequest} keyExtractor={request => request.id} />
                <DecisionButtons
                    requestIds={selectedIds}
                    subject="selected"
                    decision={decision}
                    style={styles.buttons}
                />
            </>
        );
    }

    const selectAllButton = requests.length > 0 && (
        <AppButton
            label={isAllSelected ? 'Clear' : 'Select all'}
            variant="text"
            isCompact
            onPress={() => setCheckedIds(new Set(isAllSelected ? [] : requestIds))}
        />
    );
    const title = selectedIds.length > 0 ? `${selectedIds.length} selected` : 'Join requests';

    return (
        <Screen header={<Header title={title} actions={selectAllButton} />}>
            <QueryResult query={query}>{renderContent}</QueryResult>
        </Screen>
    );
}

const styles = StyleSheet.create({
    buttons: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
