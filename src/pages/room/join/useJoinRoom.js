import { useState } from 'react';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { AppError, getErrorMessage, hasErrorCode } from '~/global/errors';
import { formatDay, formatTime } from '~/global/formatting';
import { validateCodePhrase } from '~/global/validation';
import { useAdapters, useMessenger } from '~/store/hooks';

import { OWN_REQUESTS_KEY } from '../roomQueries';

const WAIT_REASONS = {
    join_blocked: 'Too many wrong code phrases.',
    recently_rejected: 'An admin rejected your last request.',
};

/** Returns the text of `error` under the key of the part of the form that shows it. */
function mapErrorToFields(error, failureTime) {
    if (hasErrorCode(error, 'room_not_found')) {
        return { roomId: 'No room has this ID' };
    }
    if (hasErrorCode(error, 'code_phrase_incorrect', 'code_phrase_invalid')) {
        return { codePhrase: error.details.validationError ?? getErrorMessage(error) };
    }
    if (hasErrorCode(error, ...Object.keys(WAIT_REASONS))) {
        const retryTime = failureTime + error.details.retry_after_seconds * 1000;
        const day = formatDay(retryTime, failureTime) === 'Today' ? '' : ' tomorrow';
        return { form: `${WAIT_REASONS[error.code]} You can try again${day} at ${formatTime(retryTime)}.` };
    }
    return { form: getErrorMessage(error) };
}

/** Looks the room up as soon as its ID is complete, so that the form asks for a code phrase only when there is one. */
export function useJoinRoom({ initialRoomId, onShowStatus }) {
    const { rooms } = useMessenger();
    const { clock } = useAdapters();
    const queryClient = useQueryClient();
    const [roomId, setRoomId] = useState(initialRoomId || null);
    const [submitErrors, setSubmitErrors] = useState(null);

    const previewOptions = { queryKey: ['roomPreview', roomId], queryFn: () => rooms.preview(roomId) };
    const preview = useQuery({ ...previewOptions, enabled: roomId !== null });

    async function requestJoin(codePhrase) {
        const { hasCodePhrase } = await queryClient.fetchQuery(previewOptions);
        const validationError = hasCodePhrase && validateCodePhrase(codePhrase);
        if (validationError) {
            throw new AppError('code_phrase_invalid', { validationError });
        }
        await rooms.requestJoin(roomId, hasCodePhrase ? codePhrase : null);
        await queryClient.invalidateQueries({ queryKey: OWN_REQUESTS_KEY });
    }

    const submission = useMutation({
        mutationFn: requestJoin,
        onMutate: () => setSubmitErrors(null),
        onSuccess: () => onShowStatus(roomId),
        onError: error => setSubmitErrors(mapErrorToFields(error, clock.now())),
    });

    return {
        isRoomFound: preview.isSuccess,
        hasCodePhrase: Boolean(preview.data?.hasCodePhrase),
        isSubmitting: submission.isPending,
        errors: submitErrors ?? (preview.error ? mapErrorToFields(preview.error) : {}),
        submit: codePhrase => submission.isPending || submission.mutate(codePhrase),
        clearErrors: () => setSubmitErrors(null),
        changeRoomId(text) {
            setSubmitErrors(null);
            setRoomId(rooms.parseRoomId(text));
        },
    };
}
