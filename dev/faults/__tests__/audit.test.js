import { auditConversation } from '../audit';

const NO_FINDINGS = { lostCount: 0, duplicateCount: 0, reorderedCount: 0 };

test.each([
    ['accepts any interleaving of two senders', ['b 1', 'a 1', 'a 2'], {}],
    ['counts a missing text', ['a 1', 'b 1'], { lostCount: 1 }],
    ['counts a repeated text', ['a 1', 'a 2', 'b 1', 'a 1'], { duplicateCount: 1 }],
    ['counts a text that follows a later one of its sender', ['a 2', 'a 1', 'b 1'], { reorderedCount: 1 }],
    ['expects an interrupted send everywhere once it is anywhere', ['a 1', 'a 2', 'b 1', 'b 2'], { lostCount: 1 }],
])('%s', (_description, timeline, expectedFindings) => {
    const acceptedTexts = ['a 1', 'a 2', 'b 1'];

    const findings = auditConversation(acceptedTexts, [acceptedTexts, timeline]);

    expect(findings).toEqual({ ...NO_FINDINGS, ...expectedFindings });
});
