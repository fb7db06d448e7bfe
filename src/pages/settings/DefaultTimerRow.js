import { useState } from 'react';
import { useMutation, useQuery } from '@tanstack/react-query';

import ListRow from '~/components/ListRow';
import TimerSheet from '~/components/TimerSheet';
import { showErrorToast } from '~/components/toast';
import { formatTimer } from '~/global/formatting';
import { useMessenger } from '~/store/hooks';

export default function DefaultTimerRow() {
    const { preferences } = useMessenger();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const { data, refetch } = useQuery({ queryKey: ['preferences'], queryFn: () => preferences.get() });
    const change = useMutation({
        mutationFn: defaultExpiresInSeconds => preferences.update({ defaultExpiresInSeconds }),
        onSuccess: () => refetch(),
        onError: showErrorToast,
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
            <TimerSheet
                isVisible={isSheetVisible}
                onDismiss={() => setIsSheetVisible(false)}
                title="Timer for chats that you start"
                selectedSeconds={data?.defaultExpiresInSeconds}
                onSelect={change.mutate}
            />
        </>
    );
}
