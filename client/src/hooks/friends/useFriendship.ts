import type { Conversation, NameCard, PendingRequest } from '@tds/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { useIntent } from '../intents/useIntent';

export type FriendAction = 'add' | 'accept' | 'decline' | 'cancel' | 'message' | 'remove';

export function useFriendship({ id, displayName }: NameCard): {
  act(action: FriendAction): void;
  running?: FriendAction;
} {
  const { t } = useTranslation();
  const { api, replica, feedback } = useSession();
  const driver = { id, displayName };
  const options = { about: (input: { driver: { id: string } }) => input.driver.id === id };
  const asking = {
    add: useIntent('addFriend', options),
    accept: useIntent('acceptFriend', options),
    decline: useIntent('declineFriend', options),
    cancel: useIntent('cancelRequest', options),
    remove: useIntent('removeFriend', options),
  };

  // The replica comes first, so that these work without a signal. It holds only the first page.
  async function ofRequest(side: 'incoming' | 'sent'): Promise<{ driver: typeof driver; requestId: string }> {
    const theirs = ({ person }: PendingRequest): boolean => person.id === id;
    const found =
      replica.state.getState().held?.requests[side].find(theirs) ?? (await api.friendRequests())[side].find(theirs);
    if (!found) throw new Error(t('social.friends.requestGone'));
    return { driver, requestId: found.id };
  }

  async function openChat(): Promise<void> {
    const theirs = ({ person }: Conversation): boolean => person?.id === id;
    const chat =
      replica.state.getState().held?.chats.conversations.find(theirs) ??
      (await api.conversations({ query: { personId: id } })).conversations[0];
    if (!chat) throw new Error(t('social.friends.chatGone'));
    router.push(`/chat/${chat.id}`);
  }

  const actions: Record<FriendAction, () => Promise<unknown>> = {
    add: async () => asking.add.ask({ driver }),
    accept: () => ofRequest('incoming').then((input) => asking.accept.ask(input)),
    decline: () => ofRequest('incoming').then((input) => asking.decline.ask(input)),
    cancel: () => ofRequest('sent').then((input) => asking.cancel.ask(input)),
    message: openChat,
    async remove() {
      const sure = await feedback.confirm({
        title: t('social.friends.removeQuestion', { name: displayName }),
        message: t('social.friends.removeEffect'),
        confirmLabel: t('social.friends.remove'),
        destructive: true,
      });
      if (sure) asking.remove.ask({ driver });
    },
  };

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action: FriendAction) => actions[action](),
    onError: feedback.toastError,
  });
  const pending = (Object.keys(asking) as (keyof typeof asking)[]).find((action) => asking[action].busy);
  return { act: mutate, running: isPending ? variables : pending };
}
