import { formatTimer } from '~/global/formatting';
import { TIMER_OPTIONS_SECONDS } from '~/global/timers';

import ActionSheet from './ActionSheet';

/** The choice of a disappearing-message timer. `selectedSeconds` and the argument of `onSelect` are null for Off. */
export default function TimerSheet({ selectedSeconds, onSelect, ...sheetProps }) {
    const actions = [null, ...TIMER_OPTIONS_SECONDS].map(seconds => ({
        label: formatTimer(seconds),
        isSelected: seconds === selectedSeconds,
        onPress: () => onSelect(seconds),
    }));
    return <ActionSheet {...sheetProps} actions={actions} />;
}
