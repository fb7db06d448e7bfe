import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import { showErrorToast } from '~/components/toast';
import { useMessenger, useServices } from '~/store/hooks';
import { selectSettings } from '~/store/reducers/settings';

import { DELIVERY_NOTES, PRIVACY_NOTE } from './texts';

/** Gives the reason for the notification permission before the system asks. It stays until it is answered. */
export default function NotificationOffer({ style }) {
    const { notifications, adapters } = useServices();
    const messenger = useMessenger();
    const { notificationChoice } = useSelector(selectSettings);
    const answer = useMutation({ mutationFn: saveAnswer => saveAnswer(messenger), onError: showErrorToast });

    if (notificationChoice !== 'unasked') {
        return null;
    }
    const isIos = adapters.config.platform === 'ios';
    return (
        <Banner
            icon="bell-outline"
            title="Know when someone writes"
            text={isIos ? `${PRIVACY_NOTE} ${DELIVERY_NOTES.ios}` : PRIVACY_NOTE}
            actions={[
                { label: 'Turn on', onPress: () => answer.mutate(notifications.enable) },
                { label: 'No thanks', onPress: () => answer.mutate(notifications.disable) },
            ]}
            style={style}
        />
    );
}
