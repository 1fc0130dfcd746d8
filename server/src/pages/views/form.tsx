import { CircleAlert } from 'lucide-preact';
import type { ComponentChildren, ComponentProps, VNode } from 'preact';
import { usePage } from '../page-context.js';

export function Form({ action, children }: { action: string; children: ComponentChildren }): VNode {
  return (
    <form method="post" action={action} novalidate>
      <input type="hidden" name="csrfToken" value={usePage().csrfToken} />
      {children}
    </form>
  );
}

type FieldProps = ComponentProps<'input'> & { name: string; label: string; error?: string };

/** The only field of its page. */
export function Field({ label, error, ...inputProps }: FieldProps): VNode {
  return (
    <div class="field">
      <label for="field">{label}</label>
      <input
        {...inputProps}
        id="field"
        required
        aria-invalid={error !== undefined}
        aria-describedby={error && 'field-error'}
      />
      {error && (
        <p id="field-error" class="field-error" role="alert">
          <CircleAlert size={18} />
          {error}
        </p>
      )}
    </div>
  );
}
