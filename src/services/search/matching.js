// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Marks that form letters, as in Devanagari, stay.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u0652]/g;
const NON_ASCII = /[^\s!-~]/;

// Letters that have no Unicode decomposition, and the quotation marks that phone keyboards substitute.
const REPLACEMENTS = { Ø: 'O', Ł: 'L', Đ: 'D', Æ: 'AE', Œ: 'OE', '‘': "'", '’': "'", '“': '"', '”': '"' };
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes the differences of case and accents. Upper case also equates ß with ss, and both forms of sigma. */
export function foldText(text) {
    if (!NON_ASCII.test(text)) {
        return text.toUpperCase();
    }
    return text
        .normalize('NFKD')
        .toUpperCase()
        .replace(OPTIONAL_MARKS, '')
        .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character]);
}

/** Returns a predicate for texts that contain every word of `query`, in any order. A blank query matches nothing. */
export function createMatcher(query) {
    const terms = foldText(query).split(/\s+/).filter(Boolean);
    return text => {
        const foldedText = foldText(text);
        return terms.length > 0 && terms.every(term => foldedText.includes(term));
    };
}
