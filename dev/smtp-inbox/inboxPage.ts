import escapeHtml from 'escape-html';
import { renderDevPage } from '../http/page';
import type { InboxMessage } from './message';

const EMPTY_ROW = `<li class="row">
  <span class="row-text">
    <b>No message yet</b>
    <small>Ask for a sign-in code and it appears here within seconds.</small>
  </span>
</li>`;

function renderMessage({ id, to, subject, code, receivedAt }: InboxMessage): string {
  const time = new Date(receivedAt).toLocaleTimeString('en-GB');
  return `<li class="row">
    <span class="row-text">
      <b>${escapeHtml(to).replace('@', '<wbr />@')}</b>
      <small>${time}${code ? '' : ` · ${escapeHtml(subject)}`} · <a href="/messages/${id}">Open</a></small>
    </span>
    ${code ? `<span class="code">${code}</span>` : ''}
  </li>`;
}

export function renderInboxPage(messages: InboxMessage[]): string {
  return renderDevPage(
    'Inbox',
    `<p class="secondary">The local server’s emails arrive here, newest first. None is delivered.</p>
    <ul class="card">${messages.map(renderMessage).join('') || EMPTY_ROW}</ul>`,
  );
}
