import { createContext, useContext } from 'react';

/** What a message's parts need of the open thread. It changes only with the members, so rows can stay memoised. */
export const ConversationContext = createContext(null);

/** `{ memberIds, isDirect, isClosed, readPositions, jumpTo(seq), show(sheet, message) }` */
export const useConversation = () => useContext(ConversationContext);
