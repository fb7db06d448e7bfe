import { useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '~/components/account/useDebouncedValue';
import { normalizeUsername, validateUsername } from '~/global/validation';
import { useServices } from '~/store/hooks';

const LOOKUP_DELAY_MS = 400;

/**
 * Looks `text` up once typing pauses. A failed lookup is 'unknown' and blocks nothing, since sign-up checks again.
 *
 * @returns {'unknown' | 'checking' | 'available' | 'unavailable'}
 */
export function useUsernameAvailability(text) {
    const { account } = useServices();
    const username = normalizeUsername(text);
    const isValid = validateUsername(text) === undefined;
    const isSettled = useDebouncedValue(username, LOOKUP_DELAY_MS) === username;
    const lookup = useQuery({
        queryKey: ['usernameAvailability', username],
        queryFn: () => account.isUsernameAvailable(username),
        enabled: isValid && isSettled,
        gcTime: 0,
    });

    if (!isValid || lookup.isError) {
        return 'unknown';
    }
    if (lookup.isPending) {
        return 'checking';
    }
    return lookup.data ? 'available' : 'unavailable';
}
