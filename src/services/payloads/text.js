import * as v from 'valibot';

import { bubbleEntries, textSchema } from './schemas';

export const textPayload = {
    type: 'text',
    isSilent: false,
    contentSchema: v.object({ text: v.pipe(textSchema, v.nonEmpty()), ...bubbleEntries }),
};
