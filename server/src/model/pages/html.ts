import type { Settings } from '../../config/settings';
import { PAGES } from './texts';

type Operator = Pick<Settings, 'OPERATOR_NAME' | 'CONTACT_EMAIL'>;

const PRODUCT = 'Truck Driver Social';
/** The colours are the browser's own, by day and by night. */
const STYLE = `
body { font: 1.0625rem/1.55 system-ui, sans-serif; max-width: 40rem; margin: auto; padding: 1rem 1.25rem; overflow-wrap: anywhere }
h1, h2 { font-family: Georgia, serif; line-height: 1.2 }
h2 { font-size: 1.3rem; margin: 1.8rem 0 0 }
li { margin: 0.5rem 0 }
footer { border-top: 1px solid; margin-top: 2rem }
nav a { display: inline-block; padding: 0.75rem 1.25rem 0.75rem 0 }`;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function escape(text: string): string {
  return text.replace(/[&<>"]/g, (sign) => ENTITIES[sign]!);
}

function element(tag: string, text: string): string {
  return `<${tag}>${escape(text.trim().replace(/\s+/g, ' '))}</${tag}>`;
}

function renderBlock(block: string): string {
  if (/^#+ /.test(block)) return element('h2', block.replace(/^#+/, ''));
  const [opening = '', ...items] = block.split(/^[-*] /m);
  const list = items.map((item) => element('li', item)).join('');
  return (opening.trim() && element('p', opening)) + (list && `<ul>${list}</ul>`);
}

/** An empty line ends a paragraph, "# " starts a heading and "- " an item. Everything else is text, HTML included. */
function renderText(text: string): string {
  const spaced = text.replace(/\r\n?/g, '\n').replace(/^#+ .*/gm, '\n$&\n');
  return spaced
    .trim()
    .split(/\n\s*\n/)
    .map(renderBlock)
    .join('\n');
}

function renderFooter({ OPERATOR_NAME = 'the owner of this server', CONTACT_EMAIL }: Operator): string {
  const mailto = CONTACT_EMAIL?.split('@').map(encodeURIComponent).join('@');
  const contact = CONTACT_EMAIL ? `<br>Contact: <a href="mailto:${mailto}">${escape(CONTACT_EMAIL)}</a>` : '';
  const links = Object.entries(PAGES).map(([name, { title }]) => `<a href="/${name}">${title}</a>`);
  return `<p>Operator: ${escape(OPERATOR_NAME)}${contact}</p><nav><a href="/app/">Open the app</a>${links.join('')}</nav>`;
}

export function renderPage(operator: Operator, title: string, text: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
${element('title', `${title} · ${PRODUCT}`)}
<style>${STYLE}</style>
</head>
<body>
<header>${PRODUCT}</header>
<main>${element('h1', title)}
${renderText(text)}
</main>
<footer>${renderFooter(operator)}</footer>
</body>
</html>`;
}
