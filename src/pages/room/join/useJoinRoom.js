import { useState } from 'react';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { isSameDay } from 'date-fns/isSameDay';

import { getErrorMessage } from '~/global/errors';
import { formatTime } from '~/global/formatting';
import { parseRoomId, validateCodePhrase } from '~/global/validation';
import { useAdapters, useMessenger } from '~/store/hooks';

import { OWN_REQUESTS_KEY } from '../roomQueries';

/** The server delays a retry by at most 24 hours, so it falls on today or tomorrow. */
function describeRetryTime({ retry_after_seconds: seconds }, now) {
    const retryTime = now + seconds * 1000;
    return `You can try again ${isSameDay(retryTime, now) ? 'at' : 'tomorrow at'} ${formatTime(retryTime)}.`;
}

/** Returns the text of `error` under the name of the field that shows it, or under `form`. */
function mapErrorToField(error, now) {
    switch (error.code) {
        case 'room_not_found':
            return { roomId: getErrorMessage(error) };
        case 'code_phrase_incorrect':
            return { codePhrase: getErrorMessage(error) };
        case 'join_blocked':
            return { form: `Too many wrong code phrases. ${describeRetryTime(error.details, now)}` };
        case 'recently_rejected':
            return { form: `An admin rejected your last request. ${describeRetryTime(error.details, now)}` };
        default:
            return { form: getErrorMessage(error) };
    }
}

/** Looks the room up as soon as its ID is complete, so that the form asks for a code phrase only when there is one. */
export function useJoinRoom({ initialRoomId, onRequested }) {
    const { rooms } = useMessenger();
    const { clock, haptics } = useAdapters();
    const queryClient = useQueryClient();
    const [roomId, setRoomId] = useState(initialRoomId || null);
    const [submitErrors, setSubmitErrors] = useState(null);

    const previewOptions = { queryKey: ['roomPreview', roomId], queryFn: () => rooms.preview(roomId) };
    const preview = useQuery({ ...previewOptions, enabled: roomId !== null });

    async function requestJoin(codePhrase) {
        // Fetched again, because an admin can set or clear the phrase while the form is open.
        const { hasCodePhrase } = await queryClient.fetchQuery(previewOptions);
        const codePhraseError = hasCodePhrase && validateCodePhrase(codePhrase);
        if (codePhraseError) {
            setSubmitErrors({ codePhrase: codePhraseError });
            return;
        }
        await rooms.requestJoin(roomId, hasCodePhrase ? codePhrase : null);
        await queryClient.invalidateQueries({ queryKey: OWN_REQUESTS_KEY });
        onRequested(roomId);
    }

    async function submit(codePhrase) {
        setSubmitErrors(null);
        try {
            await requestJoin(codePhrase);
        } catch (error) {
            haptics.play('error');
            setSubmitErrors(mapErrorToField(error, clock.now()));
        }
    }

    function changeRoomId(text) {
        setSubmitErrors(null);
        setRoomId(parseRoomId(text));
    }

    return {
        isRoomFound: preview.isSuccess,
        hasCodePhrase: Boolean(preview.data?.hasCodePhrase),
        errors: submitErrors ?? (preview.error ? mapErrorToField(preview.error, preview.errorUpdatedAt) : {}),
        submit,
        changeRoomId,
        clearErrors: () => setSubmitErrors(null),
    };
}
