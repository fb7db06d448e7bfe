import { createContext, useContext, useEffect, useEffectEvent } from 'react';

export const ServicesContext = createContext(null);

/** Provided only above the screens of the unlocked phase. */
export const MessengerContext = createContext(null);

export function useServices() {
    return useContext(ServicesContext);
}

export function useAdapters() {
    return useServices().adapters;
}

export function useMessenger() {
    return useContext(MessengerContext);
}

/** Calls the latest `listener` for each `name` event while the component is mounted. */
export function useMessengerEvent(name, listener) {
    const { events } = useMessenger();
    const onEvent = useEffectEvent(listener);

    useEffect(() => {
        const handleEvent = (...eventArguments) => onEvent(...eventArguments);
        events.on(name, handleEvent);
        return () => events.off(name, handleEvent);
    }, [events, name]);
}
