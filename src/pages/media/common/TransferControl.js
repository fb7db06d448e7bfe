import { getKindNoun } from './labels';
import RoundControl from './RoundControl';

const IDLE_ICONS = {
    remote: 'arrow-down',
    blocked: 'lock-outline',
    failed: 'refresh',
    expired: 'timer-sand-complete',
    unavailable: 'alert-circle-outline',
};

/**
 * Shows any phase of a transfer but 'stored'. While it runs this is the Cancel button. Otherwise it is the Download
 * button, or with `isDecorative` only the icon of an enclosing one.
 */
export default function TransferControl({ transfer, content, tone, isDecorative = false, onLongPress }) {
    if (transfer.isRunning) {
        return (
            <RoundControl
                icon="close"
                tone={tone}
                progress={transfer.progress}
                label={transfer.phase === 'downloading' ? 'Cancel download' : 'Cancel upload'}
                onPress={transfer.cancel}
                onLongPress={onLongPress}
            />
        );
    }
    return (
        <RoundControl
            icon={IDLE_ICONS[transfer.phase]}
            tone={tone}
            label={`Download ${getKindNoun(content)}`}
            onPress={transfer.isDownloadable && !isDecorative ? transfer.download : undefined}
            onLongPress={onLongPress}
        />
    );
}
