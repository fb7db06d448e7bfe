/** The user first, then admins, then everyone else, each by username. Usernames are ASCII, so no collator is needed. */
export function sortMembers(members, ownAccountId) {
    const getRank = ({ accountId, role }) => Number(accountId !== ownAccountId) * 2 + Number(role !== 'admin');
    return [...members].sort(
        (left, right) => getRank(left) - getRank(right) || (left.username < right.username ? -1 : 1),
    );
}
