import type { Person } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MyLinkButton } from '@/components/links/MyLinkButton';
import { Empty } from '@/components/shared/Empty';
import { List } from '@/components/shared/List';
import { Words } from '@/components/shared/Words';
import { ShowMore } from '@/components/shell/ShowMore';
import { useTabBarRoom } from '@/components/shell/TabPage';
import type { FriendLists } from '@/hooks/friends/useFriendLists';
import { FriendCard } from './FriendCard';

function section(title: string, people: Person[]): (string | Person)[] {
  return people.length > 0 ? [title, ...people] : [];
}

export function FriendSections({ incoming, sent, friends, more }: FriendLists): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useTabBarRoom();
  const rows = [
    ...section(t('social.friends.incoming'), incoming),
    ...section(t('social.friends.sent'), sent),
    ...section(t('social.friends.all'), friends),
  ];
  return (
    <List
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.relation + row.id)}
      getItemType={(row) => (typeof row === 'string' ? 'title' : row.relation)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Words kind="heading" className="px-4 pb-2.5 pt-2">
            {item}
          </Words>
        ) : (
          <FriendCard person={item} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingTop: 8, paddingBottom }}
      ListHeaderComponent={<MyLinkButton className="mx-4 my-2" />}
      ListFooterComponent={<ShowMore {...more} />}
      ListEmptyComponent={
        <Empty
          drawing="friends"
          title={t('social.friends.empty')}
          hint={t('social.friends.emptyHint')}
          action={{ label: t('social.friends.find'), onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}
