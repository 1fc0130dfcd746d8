import { Crown, Smartphone } from 'lucide-preact';
import type { VNode } from 'preact';
import { usePage } from '../../pages/page-context.js';
import { PanelPage } from '../../pages/views/panel-page.js';
import { SignOutForm } from './web-page.js';

export function RefusalPage({ email, isExpired }: { email: string; isExpired: boolean }): VNode {
  const { refusal } = usePage().messages;
  return (
    <PanelPage
      heading={isExpired ? refusal.expiredHeading : refusal.freeHeading}
      introduction={refusal.explanation}
    >
      <ul class="card rows">
        <li>
          <Smartphone size={20} /> {refusal.openApp}
        </li>
        <li>
          <Crown size={20} /> {refusal.choosePlan}
        </li>
      </ul>
      <a class="button primary" href="/web">
        {refusal.retry}
      </a>
      <div class="panel-account">
        <SignOutForm>{email}</SignOutForm>
      </div>
    </PanelPage>
  );
}
