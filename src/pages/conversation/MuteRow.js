import ListRow from '~/components/ListRow';
import { showErrorToast } from '~/components/toast';
import { useMessenger } from '~/store/hooks';

export default function MuteRow({ conversation }) {
    const { conversations } = useMessenger();
    return (
        <ListRow
            icon="bell-off-outline"
            title="Mute"
            description="Turn off notifications"
            switchValue={conversation.isMuted}
            onSwitchChange={isMuted => conversations.update(conversation.id, { isMuted }).catch(showErrorToast)}
        />
    );
}
