import type { ReactElement } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Words, type WordsProps } from './Words';

/** Words that every screen reader says when they change. */
export function Announce(props: WordsProps & { children: string }): ReactElement {
  useAnnouncement(props.children);
  return <Words aria-live={props.role === 'alert' ? 'assertive' : 'polite'} {...props} />;
}
