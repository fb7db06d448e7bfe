/**
 * @import { BlockedAccount, DeviceKey, DeviceKeyRequest, JoinDecisionResult, JoinRequest, PasswordChangeRequest,
 *     PendingJoinRequest, Profile, PushTokenRequest, Room, RoomPreview, RoomRequest, RoomSummary, Session,
 *     SignInRequest, SignUpRequest, UsernameAvailability } from './schema'
 */
import { createHttpClient } from './createHttpClient';

/** Template tag that encodes each interpolated value as one path segment. */
function path(strings, ...segments) {
    return String.raw(strings, ...segments.map(encodeURIComponent));
}

/**
 * One method per HTTP route. Bodies and results are in wire format, and failures are `AppError`s. Attachment bytes
 * bypass JavaScript, so the transfers adapter gets their URLs and the authorization header from here.
 *
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {*} options.httpAdapter The axios `adapter` option.
 * @param {string} [options.token] Omitted for the routes that need no session.
 * @param {number} [options.timeoutMs]
 * @param {() => void} [options.onUnauthorized] Called when the server refuses `token`.
 */
export function createApi({ token, ...options }) {
    const { serverUrl } = options;
    const getAuthorizationHeader = () => `Bearer ${token}`;
    const http = createHttpClient({ ...options, headers: token ? { Authorization: getAuthorizationHeader() } : {} });

    return {
        serverUrl,
        getAuthorizationHeader,

        /** @returns {Promise<UsernameAvailability>} */
        getUsernameAvailability: username => http.get(path`/usernames/${username}`),
        /** @type {(body: SignUpRequest) => Promise<Session>} */
        createAccount: body => http.post('/accounts', body),
        /** @param {PasswordChangeRequest} body */
        changePassword: body => http.put('/accounts/me/password', body),
        deleteAccount: password => http.delete('/accounts/me', { data: { password } }),

        /** @type {(body: SignInRequest) => Promise<Session>} */
        createSession: body => http.post('/sessions', body),
        deleteSession: () => http.delete('/sessions/current'),

        /** @type {(body: DeviceKeyRequest) => Promise<Session>} */
        createDeviceKey: body => http.post('/device-keys', body),
        /** @returns {Promise<DeviceKey[]>} */
        listDeviceKeys: () => http.get('/device-keys'),
        revokeDeviceKey: keyId => http.delete(path`/device-keys/${keyId}`),

        /** @returns {Promise<Profile>} Active keys only. */
        findUser: username => http.get(path`/users/${username}`),
        /** @returns {Promise<Profile>} Revoked keys included. */
        getProfile: accountId => http.get(path`/profiles/${accountId}`),

        /** @returns {Promise<BlockedAccount[]>} */
        listBlocks: () => http.get('/blocks'),
        blockAccount: accountId => http.put(path`/blocks/${accountId}`),
        unblockAccount: accountId => http.delete(path`/blocks/${accountId}`),

        /** @type {(body: RoomRequest) => Promise<Room>} */
        createRoom: body => http.post('/rooms', body),
        /** @returns {Promise<RoomSummary[]>} */
        listRooms: () => http.get('/rooms'),
        /** @returns {Promise<Room>} */
        getRoom: roomId => http.get(path`/rooms/${roomId}`),
        /** @returns {Promise<RoomPreview>} */
        getRoomPreview: roomId => http.get(path`/rooms/${roomId}/preview`),
        setRoomCodePhrase: (roomId, codePhrase) =>
            http.put(path`/rooms/${roomId}/code-phrase`, { code_phrase: codePhrase }),
        removeRoomMember: (roomId, accountId) => http.delete(path`/rooms/${roomId}/members/${accountId}`),
        promoteRoomMember: (roomId, accountId) =>
            http.put(path`/rooms/${roomId}/members/${accountId}/role`, { role: 'admin' }),

        /** @returns {Promise<JoinRequest>} */
        createJoinRequest: (roomId, codePhrase) =>
            http.post(path`/rooms/${roomId}/join-requests`, { code_phrase: codePhrase }),
        /** @returns {Promise<PendingJoinRequest[]>} */
        listRoomJoinRequests: roomId => http.get(path`/rooms/${roomId}/join-requests`),
        /** @returns {Promise<JoinDecisionResult>} */
        decideJoinRequests: (roomId, requestIds, status) =>
            http.post(path`/rooms/${roomId}/join-decisions`, { request_ids: requestIds, status }),
        /** @returns {Promise<JoinRequest[]>} */
        listOwnJoinRequests: () => http.get('/join-requests'),
        deleteJoinRequest: requestId => http.delete(path`/join-requests/${requestId}`),

        getAttachmentUploadUrl: () => `${serverUrl}/attachments`,
        getAttachmentDownloadUrl: attachmentId => serverUrl + path`/attachments/${attachmentId}`,
        confirmAttachment: attachmentId => http.post(path`/attachments/${attachmentId}/confirmation`),

        /** @param {PushTokenRequest} body */
        setPushToken: body => http.put('/push-token', body),
        deletePushToken: () => http.delete('/push-token'),
        sendTestPush: () => http.post('/push-token/test'),
    };
}
