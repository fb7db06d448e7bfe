/**
 * Returns a function that collects actions, and passes them to `onBatch` in order in the next microtask.
 * A transaction emits all of its events synchronously, so they form one batch.
 */
export function createActionBatcher(onBatch) {
    const actions = [];
    return action => {
        actions.push(action);
        if (actions.length === 1) {
            Promise.resolve().then(() => onBatch(actions.splice(0)));
        }
    };
}
