import FooterBar from './FooterBar';

const CLOSED_TEXTS = {
    left: { title: 'You left this room', text: 'Earlier messages stay on this device.' },
    removed: { title: 'You were removed from this room', text: 'Earlier messages stay on this device.' },
    account_deleted: {
        title: 'This account was deleted',
        text: 'You can’t send messages here. Anyone who takes this username later is a different contact.',
    },
};

export default function ClosedBar({ conversation }) {
    return <FooterBar {...CLOSED_TEXTS[conversation.closedReason]} />;
}
