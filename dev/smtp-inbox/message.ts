export interface InboxMessage {
  id: string;
  to: string;
  subject: string;
  code: string | null;
  html: string;
  receivedAt: string;
}

/** Returns the sign-in code of the latest message to `email`. */
export async function fetchLatestCode(inboxUrl: string, email: string): Promise<string> {
  const response = await fetch(`${inboxUrl}/messages?to=${encodeURIComponent(email)}`);
  const { messages } = (await response.json()) as { messages: InboxMessage[] };
  const code = messages[0]?.code;
  if (!code) throw new Error(`The inbox at ${inboxUrl} has no sign-in code for ${email}`);
  return code;
}
