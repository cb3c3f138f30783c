import { QueryClient, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { listSentMessagesRoute, type SentMessage } from '../fakes/sentMessage';

const POLL_INTERVAL_MS = 2000;
const MAX_SHOWN_MESSAGE_COUNT = 50;
const queryClient = new QueryClient();

async function fetchNewestMessages(): Promise<SentMessage[]> {
  const response = await fetch(`/api${listSentMessagesRoute.path}`);
  return listSentMessagesRoute.response
    .parse(await response.json())
    .slice(-MAX_SHOWN_MESSAGE_COUNT)
    .reverse();
}

export function SentMessages(): ReactNode {
  const { data: messages = [] } = useQuery(
    { queryKey: ['outbox'], queryFn: fetchNewestMessages, refetchInterval: POLL_INTERVAL_MS },
    queryClient,
  );
  if (messages.length === 0)
    return <small>Mail, push and WhatsApp messages appear here instead of being sent.</small>;
  return (
    <div className="messages">
      {messages.map(({ channel, recipient, title, body }, index) => (
        <article key={index}>
          <small>{`${channel} → ${recipient}`}</small>
          <strong>{title}</strong>
          <div>{body}</div>
        </article>
      ))}
    </div>
  );
}
