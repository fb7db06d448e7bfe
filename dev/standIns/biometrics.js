export function createBiometricsStandIn() {
    let availability = { status: 'available', kind: 'fingerprint' };
    let promptResult = 'success';
    let promptCount = 0;
    return {
        getAvailability: async () => availability,
        async authenticate() {
            promptCount += 1;
            return promptResult;
        },
        setAvailability(patch) {
            availability = { ...availability, ...patch };
        },
        setResult(result) {
            promptResult = result;
        },
        getPromptCount: () => promptCount,
    };
}
