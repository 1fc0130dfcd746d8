import escapeHtml from 'escape-html';
import { renderDevPage } from '../http/page';
import { AUTH_MODES, type AuthMode } from './modes';
import { TEST_LOGINS, type TestLogin } from './testLogins';

const MODE_TEXTS: Record<AuthMode, { label: string; description: string }> = {
  normal: { label: 'Normal', description: 'Requests reach the real API.' },
  refuse: { label: 'Refuse', description: 'Sign-in is denied and every token gets a 401.' },
  timeout: { label: 'Time out', description: 'Requests that use a session get no answer.' },
};

function renderLogin({ name, description, email }: TestLogin): string {
  return `<button class="row" name="email" value="${email}">
    <span class="icon-tile" aria-hidden="true">${name[0]}</span>
    <span class="row-text"><b>${name}</b> <small>${description}</small></span>
  </button>`;
}

function renderModeButton(mode: AuthMode, currentMode: AuthMode): string {
  return `<button class="button" name="mode" value="${mode}" aria-pressed="${mode === currentMode}">
    ${MODE_TEXTS[mode].label}
  </button>`;
}

/** `query` is the sign-in request, which every form and link passes on. */
export function renderLoginPage(query: URLSearchParams, currentMode: AuthMode): string {
  const search = escapeHtml(`?${query}`);
  return renderDevPage(
    'Test sign-in',
    `<form class="card" method="post" action="/fake-auth/login${search}">
      ${TEST_LOGINS.map(renderLogin).join('')}
    </form>
    <a class="button primary" href="/auth/sign-in${search}&amp;hosted=1">Use the real sign-in page</a>
    <section>
      <h2 class="caption">Server mode</h2>
      <form class="segments" method="post" action="/fake-auth/mode${search}">
        ${AUTH_MODES.map((mode) => renderModeButton(mode, currentMode)).join('')}
      </form>
      <p class="secondary">${MODE_TEXTS[currentMode].description}</p>
    </section>`,
  );
}
