import { foldText } from '~/services/search/matching';

const LEADING_WORD_COUNT = 4;
const MAX_WORD_COUNT = 40;

/**
 * Cuts `text` to start shortly before its first match, and marks the words that contain a term of `query`.
 *
 * @returns {{text: string, isMatch: boolean}[]} Segments that concatenate to the excerpt.
 */
export function createExcerpt(text, query) {
    const terms = foldText(query).split(/\s+/).filter(Boolean);
    const isMatch = word => terms.some(term => foldText(word).includes(term));
    const words = text.trim().split(/\s+/);
    const firstMatchIndex = words.findIndex(isMatch);
    const startIndex = firstMatchIndex > 2 * LEADING_WORD_COUNT ? firstMatchIndex - LEADING_WORD_COUNT : 0;

    return words.slice(startIndex, startIndex + MAX_WORD_COUNT).map((word, index) => {
        const leadingText = startIndex > 0 ? '…' : '';
        return { text: `${index === 0 ? leadingText : ' '}${word}`, isMatch: isMatch(word) };
    });
}
