import { useSelector } from 'react-redux';

import { selectTimelineMessage } from '~/store/reducers/timeline';

import { useConversationContext } from '../ConversationContext';

/** One message of the screen's timeline window, or undefined if the window does not hold it. */
export function useTimelineMessage(messageKey) {
    const { timelineId } = useConversationContext();
    return useSelector(state => selectTimelineMessage(state, timelineId, messageKey));
}
