import { createContext, useContext, useEffect, useRef } from 'react';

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
    const listenerRef = useRef(listener);

    useEffect(() => {
        listenerRef.current = listener;
    });

    useEffect(() => {
        const handleEvent = (...eventArguments) => listenerRef.current(...eventArguments);
        events.on(name, handleEvent);
        return () => events.off(name, handleEvent);
    }, [events, name]);
}
