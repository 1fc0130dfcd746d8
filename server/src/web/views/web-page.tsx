import { LogOut } from 'lucide-preact';
import type { ComponentChildren, VNode } from 'preact';
import { usePage } from '../../pages/page-context.js';
import { Brand, Document } from '../../pages/views/document.js';
import { Form } from '../../pages/views/form.js';

export function SignOutForm({ children }: { children: ComponentChildren }): VNode {
  return (
    <Form action="/web/signout">
      <span class="secondary">{children}</span>
      <button class="button quiet">
        <LogOut size={18} />
        {usePage().messages.signOut}
      </button>
    </Form>
  );
}

interface WebPageProps {
  title: string;
  email: string;
  children: ComponentChildren;
}

export function WebPage({ title, email, children }: WebPageProps): VNode {
  return (
    <Document
      title={title}
      stylesheets={['cover', 'collection', 'item']}
      bodyClass="collection-page"
    >
      <header class="top-bar">
        <a href="/web">
          <Brand />
        </a>
        <SignOutForm>{email}</SignOutForm>
      </header>
      <main>{children}</main>
    </Document>
  );
}
