import { useEffect, useState, type ReactNode } from 'react';

import { PanelSection } from './PanelSection';

const POLL_INTERVAL_MS = 1000;

interface InboxMessage {
  recipient: string;
  subject: string;
  code: string | null;
}

/** Returns `undefined` for an empty inbox, and while the dev API is starting. */
async function fetchLatestMessage(): Promise<InboxMessage | undefined> {
  try {
    const response = await fetch('/api/dev/inbox');
    const messages: InboxMessage[] = await response.json();
    return messages[0];
  } catch {
    return undefined;
  }
}

export function InboxSection(): ReactNode {
  const [message, setMessage] = useState<InboxMessage>();

  useEffect(() => {
    const timer = setInterval(() => fetchLatestMessage().then(setMessage), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <PanelSection title="Mail inbox">
      {message ? (
        <>
          <p>
            {message.subject}
            <br />
            To: {message.recipient}
          </p>
          <input
            readOnly
            aria-label="Mailed code"
            value={message.code ?? ''}
            onFocus={event => event.target.select()}
          />
        </>
      ) : (
        <p>Sign in from Settings with any address. Its code arrives here.</p>
      )}
    </PanelSection>
  );
}
