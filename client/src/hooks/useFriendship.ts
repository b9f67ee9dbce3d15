import { useMutation } from '@tanstack/react-query';
import type { Conversation, NameCard } from '@tds/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { api, ApiError } from '@/services/api';
import { confirm, toastError } from '@/services/feedback';
import { queryClient } from '@/services/queries';
import { conversationsQuery, refresh, RELATION_KEYS } from '@/services/social-queries';

export type FriendAction = 'add' | 'accept' | 'decline' | 'cancel' | 'message' | 'remove';

export function useFriendship(person: NameCard): { act(action: FriendAction): void; running?: FriendAction } {
  const { t } = useTranslation();

  async function request(side: 'incoming' | 'sent'): Promise<{ params: { id: string } }> {
    const found = (await api.friendRequests())[side].find((pending) => pending.person.id === person.id);
    if (!found) throw new Error(t('social.friends.requestGone'));
    return { params: { id: found.id } };
  }

  const actions: Record<FriendAction, () => Promise<unknown>> = {
    add: () => api.sendFriendRequest({ body: { toId: person.id } }),
    accept: async () => api.acceptFriendRequest(await request('incoming')),
    decline: async () => api.declineFriendRequest(await request('incoming')),
    cancel: async () => api.cancelFriendRequest(await request('sent')),
    async message() {
      const withPerson = (chat: Conversation): boolean => chat.person?.id === person.id;
      // The list on the phone comes first, so that a chat opens without a signal.
      const chat =
        queryClient.getQueryData(conversationsQuery.queryKey)?.find(withPerson) ??
        (await queryClient.fetchQuery(conversationsQuery)).find(withPerson);
      if (!chat) throw new Error(t('social.friends.chatGone'));
      router.push(`/chat/${chat.id}`);
    },
    async remove() {
      const sure = await confirm({
        title: t('social.friends.removeQuestion', { name: person.displayName }),
        message: t('social.friends.removeEffect'),
        confirmLabel: t('social.friends.remove'),
        destructive: true,
      });
      if (sure) await api.removeFriend({ params: { userId: person.id } });
    },
  };

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action: FriendAction) => actions[action](),
    onError: toastError,
    onSettled: (_answer, error, action) =>
      action === 'message' || (error instanceof ApiError && error.code === 'offline')
        ? undefined
        : refresh(...RELATION_KEYS),
  });
  return { act: mutate, running: isPending ? variables : undefined };
}
