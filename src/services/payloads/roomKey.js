import * as v from 'valibot';

/** Gives a newly approved member the room key, through the header field that every room payload has. */
export const roomKeyPayload = {
    type: 'room_key',
    isSilent: true,
    contentSchema: v.object({}),
};
