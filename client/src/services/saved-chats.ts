import { MESSAGE_PAGE, type Message } from '@tds/contract';
import { api, ApiError } from './api';
import { session } from './session';
import { stored } from './stored';

const MOST_CHATS = 10;
/** All the chats are one value, and Android cannot read one of more than 2 MB. */
const CHARACTERS_PER_CHAT = 50_000;

/** The end of each conversation that was opened lately, latest first. It is shown until the server answers. */
export const savedChats = stored('saved-chats', { chats: [] as { id: string; messages: Message[] }[] });

function endOf(messages: Message[]): Message[] {
  let room = CHARACTERS_PER_CHAT;
  const newestFirst = messages.slice(-MESSAGE_PAGE).reverse();
  return newestFirst.filter((message) => (room -= JSON.stringify(message).length) >= 0).reverse();
}

export async function saveChat(id: string, messages: Message[]): Promise<void> {
  await savedChats.loaded;
  if (!session.getState().token) return;
  savedChats.setState(({ chats }) => ({
    chats: [{ id, messages: endOf(messages) }, ...chats.filter((chat) => chat.id !== id)].slice(0, MOST_CHATS),
  }));
}

/** Leaves alone a conversation that is not saved. */
export function amendSavedChat(id: string, change: (messages: Message[]) => Message[]): void {
  const { chats } = savedChats.getState();
  if (chats.some((chat) => chat.id === id))
    savedChats.setState({
      chats: chats.map((chat) => (chat.id === id ? { id, messages: endOf(change(chat.messages)) } : chat)),
    });
}

/** Fetches the saved chats that `wanted` picks, one at a time. If the link fails, the next connection starts over. */
export async function renewSavedChats(wanted: (id: string) => boolean): Promise<void> {
  await savedChats.loaded;
  for (const { id } of savedChats.getState().chats.filter((chat) => wanted(chat.id))) {
    try {
      const { messages } = await api.messages({ params: { id }, query: {} });
      amendSavedChat(id, () => messages);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 404)) return;
      forgetChat(id);
    }
  }
}

export function forgetChat(id: string): void {
  savedChats.setState(({ chats }) => ({ chats: chats.filter((chat) => chat.id !== id) }));
}
