import { useState } from 'react';
import { useMutation, useQuery } from '@tanstack/react-query';

import ActionSheet from '~/components/ActionSheet';
import ListRow from '~/components/ListRow';
import { showErrorToast } from '~/components/toast';
import { formatTimer } from '~/global/formatting';
import { TIMER_OPTIONS_SECONDS } from '~/global/timers';
import { useMessenger } from '~/store/hooks';

export default function DefaultTimerRow() {
    const { preferences } = useMessenger();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const { data, refetch } = useQuery({ queryKey: ['preferences'], queryFn: () => preferences.get() });
    const change = useMutation({
        mutationFn: defaultExpiresInSeconds => preferences.update({ defaultExpiresInSeconds }),
        onSuccess: () => refetch(),
        onError: error => showErrorToast(error),
    });

    return (
        <>
            <ListRow
                icon="timer-outline"
                title="Disappearing messages"
                description={data ? `${formatTimer(data.defaultExpiresInSeconds)} for new chats` : 'For new chats'}
                hasChevron
                onPress={() => setIsSheetVisible(true)}
            />
            <ActionSheet
                isVisible={isSheetVisible}
                onDismiss={() => setIsSheetVisible(false)}
                title="Timer for chats that you start"
                actions={[null, ...TIMER_OPTIONS_SECONDS].map(seconds => ({
                    label: formatTimer(seconds),
                    isSelected: seconds === data?.defaultExpiresInSeconds,
                    onPress: () => change.mutate(seconds),
                }))}
            />
        </>
    );
}
