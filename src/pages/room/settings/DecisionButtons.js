import { StyleSheet, View } from 'react-native';

import AppButton from '~/components/AppButton';
import { SPACING } from '~/global/theme';

const DECISIONS = [
    { status: 'rejected', label: 'Reject', variant: 'neutral' },
    { status: 'approved', label: 'Approve', variant: 'primary' },
];

/** `decision` is the mutation of `usePendingJoinRequests`, and `subject` completes the accessible names. */
export default function DecisionButtons({ requestIds, subject, decision, isCompact, style }) {
    const isDeciding = decision.isPending && decision.variables.requestIds.includes(requestIds[0]);
    return (
        <View style={[styles.buttons, style]}>
            {DECISIONS.map(({ status, label, variant }) => (
                <AppButton
                    key={status}
                    label={label}
                    aria-label={`${label} ${subject}`}
                    variant={variant}
                    isCompact={isCompact}
                    disabled={requestIds.length === 0 || isDeciding}
                    isLoading={isDeciding && decision.variables.status === status}
                    onPress={() => decision.mutate({ requestIds, status })}
                    style={styles.button}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: SPACING.sm },
    button: { flex: 1 },
});
