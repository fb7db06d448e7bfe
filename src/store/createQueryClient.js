import { QueryClient } from '@tanstack/react-query';

/** A failed request shows its error with Retry at once, also offline, in place of a silent pause or retry. */
export function createQueryClient(options = {}) {
    const sharedOptions = { networkMode: 'always', retry: false, ...options };
    return new QueryClient({ defaultOptions: { queries: sharedOptions, mutations: sharedOptions } });
}
