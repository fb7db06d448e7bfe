/** Input limits. The server enforces those that it can see; lengths count graphemes unless named in bytes. */

export const USERNAME_MIN_LENGTH = 3;
export const USERNAME_MAX_LENGTH = 20;
export const PASSWORD_MIN_LENGTH = 12;
export const PASSWORD_MAX_LENGTH = 256;
export const ROOM_NAME_MAX_LENGTH = 40;
export const CODE_PHRASE_MIN_LENGTH = 4;
export const CODE_PHRASE_MAX_LENGTH = 64;
export const FILE_NAME_MAX_LENGTH = 255;

export const MAX_TEXT_BYTES = 16 * 1024;
export const MAX_ATTACHMENT_BYTES = 100 * 1024 * 1024;
export const MAX_SOCKET_FRAME_BYTES = 16 * 1024 * 1024;

export const MAX_DEVICE_KEY_COUNT = 5;
export const MAX_ROOM_MEMBER_COUNT = 1000;

export const REQUEST_TIMEOUT_MS = 10_000;
