import { Link, type Href } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { Words } from '@/components/shared/Words';
import type { ColourRole } from '@/constants/theme';
import { piecesOf } from '@/utils/chat-links';

const UNDERLINED = { textDecorationLine: 'underline' } as const;

interface Props {
  body: string;
  tone: ColourRole;
  /** On a phone a link takes the touch from the bubble around it. */
  onHold(): void;
}

export function MessageText({ body, tone, onHold }: Props): ReactElement {
  const pieces = useMemo(() => piecesOf(body), [body]);
  return (
    <Words tone={tone} className="shrink">
      {pieces.map(({ text, href }, at) =>
        href ? (
          <Link
            key={at}
            href={href as Href}
            target={href.startsWith('tel:') ? undefined : '_blank'}
            rel="noopener noreferrer"
            onLongPress={onHold}
            style={UNDERLINED}
          >
            {text}
          </Link>
        ) : (
          text
        ),
      )}
    </Words>
  );
}
