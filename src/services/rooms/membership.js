/**
 * @typedef {{accountId: string, username: string, role: 'admin' | 'member'}} Member
 *
 * @typedef {object} RoomRecord What this device last saw of a room.
 * @property {string} id
 * @property {string} nameCiphertext
 * @property {number} version
 * @property {'admin' | 'member'} role
 * @property {boolean} hasCodePhrase
 * @property {boolean} isOpen False after the user left or was removed.
 * @property {Member[]} members
 * @property {Member[]} formerMembers What they sent before departing can still arrive.
 */
import { MAX_ROOM_MEMBER_COUNT } from '~/global/limits';

/** Returns the current or former member with `accountId`, or null. */
export function findMember({ members, formerMembers }, accountId) {
    const hasAccountId = member => member.accountId === accountId;
    return members.find(hasAccountId) ?? formerMembers.find(hasAccountId) ?? null;
}

/** Returns the most recent former members, given the previous `room` and its new `members`. */
export function listFormerMembers(room, members) {
    const memberIds = new Set(members.map(member => member.accountId));
    const formerMembers = [...room.formerMembers, ...room.members].filter(member => !memberIds.has(member.accountId));
    return formerMembers.slice(-MAX_ROOM_MEMBER_COUNT);
}

/** Returns one notice for each difference between two member lists. */
export function describeMemberChanges({ previousMembers, members, removedAccountIds, ownAccountId }) {
    const previousRoles = new Map(previousMembers.map(member => [member.accountId, member.role]));
    const memberIds = new Set(members.map(member => member.accountId));
    const createNotice = (kind, { accountId, username }) => ({ kind, username, isOwn: accountId === ownAccountId });

    const departures = previousMembers
        .filter(member => !memberIds.has(member.accountId))
        .map(member =>
            createNotice(removedAccountIds.includes(member.accountId) ? 'member_removed' : 'member_left', member),
        );
    const arrivals = members
        .filter(member => !previousRoles.has(member.accountId))
        .map(member => createNotice('member_joined', member));
    const promotions = members
        .filter(member => member.role === 'admin' && previousRoles.get(member.accountId) !== 'admin')
        .map(member => createNotice('member_promoted', member));
    return [...departures, ...arrivals, ...promotions];
}
