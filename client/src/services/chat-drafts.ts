import { stored } from './stored';

/** What the driver has typed and not sent, by conversation. */
export const chatDrafts = stored('chat-drafts', {} as Record<string, string | undefined>);

/** An undefined value is left out of what is stored. */
export function keepChatDraft(conversationId: string, text: string): void {
  chatDrafts.setState({ [conversationId]: text || undefined });
}
