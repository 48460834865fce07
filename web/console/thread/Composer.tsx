import { type InboxTicket, MAX_MESSAGE_LENGTH } from '@pannier/domain';
import { type KeyboardEvent, type ReactElement, useRef } from 'react';

import { Button } from '../../shared';
import { type Draft, keepDraft, useDraft } from '../data/drafts';
import { Problem } from '../parts';
import styles from './Composer.module.css';
import { savedReplies } from './savedReplies';
import { useSendDraft } from './useSendDraft';

const KINDS = [
  { kind: 'reply', label: 'Reply', shortcut: 'r' },
  { kind: 'note', label: 'Note', shortcut: 'n' },
] as const;

interface ComposerProps {
  ticket: InboxTicket;
}

export function Composer({ ticket }: ComposerProps): ReactElement {
  const draft = useDraft(ticket.id);
  const sending = useSendDraft(ticket.id);
  const field = useRef<HTMLTextAreaElement>(null);
  const isNote = draft.kind === 'note';
  const isBlank = draft.text.trim() === '';
  const prompt = isNote ? 'Note for other agents' : `Reply to ${ticket.riderName}`;

  function edit(change: Partial<Draft>): void {
    keepDraft(ticket.id, { ...draft, ...change });
    field.current?.focus();
  }

  function send(): void {
    if (!isBlank && !sending.isPending) sending.mutate(draft);
    field.current?.focus();
  }

  function sendOnEnter(event: KeyboardEvent): void {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <div className={styles.composer} data-kind={draft.kind}>
      <Problem error={sending.error} />
      <textarea
        ref={field}
        dir="auto"
        aria-label={prompt}
        placeholder={prompt}
        maxLength={MAX_MESSAGE_LENGTH}
        readOnly={sending.isPending}
        value={draft.text}
        onChange={({ target }) => edit({ text: target.value })}
        onKeyDown={sendOnEnter}
      />
      <div className="cluster">
        <div role="group" aria-label="Write a">
          {KINDS.map(({ kind, label, shortcut }) => (
            <Button
              key={kind}
              variant={kind === draft.kind ? 'outline' : 'plain'}
              aria-pressed={kind === draft.kind}
              aria-keyshortcuts={shortcut}
              onClick={() => edit({ kind })}
            >
              {label}
            </Button>
          ))}
        </div>
        {!isNote && (
          <select
            aria-label="Saved replies"
            value=""
            onChange={({ target }) => edit({ text: `${draft.text} ${target.value}`.trimStart() })}
          >
            <option value="">Saved replies</option>
            {savedReplies(ticket.category).map((reply) => (
              <option key={reply}>{reply}</option>
            ))}
          </select>
        )}
        <Button className={styles.send} disabled={isBlank} busy={sending.isPending} onClick={send}>
          {isNote ? 'Save note' : 'Send'}
        </Button>
      </div>
    </div>
  );
}
