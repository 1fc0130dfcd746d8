import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { Language } from './language.js';
import { type Messages, MESSAGES } from './messages/messages.js';

interface PageState {
  language: Language;
  csrfToken: string;
}

export const PageContext = createContext<PageState>({ language: 'fr', csrfToken: '' });

export function usePage(): PageState & { messages: Messages } {
  const page = useContext(PageContext);
  return { ...page, messages: MESSAGES[page.language] };
}
