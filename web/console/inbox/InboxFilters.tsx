import {
  CATEGORY_LABELS,
  type Inbox,
  inboxQuerySchema,
  MAX_QUEUE_COUNT,
  MAX_SEARCH_LENGTH,
} from '@pannier/domain';
import { searchOutline } from 'ionicons/icons';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { Icon } from '../../shared';
import type { InboxFilter } from '../data/queries';
import { Segments } from '../parts';
import styles from './Inbox.module.css';

const TYPING_PAUSE_MS = 200;
const { category: categorySchema, takenBy: takenBySchema } = inboxQuerySchema.shape;

function counted(label: string, count = 0): ReactElement {
  const shown = count < MAX_QUEUE_COUNT ? count : `${MAX_QUEUE_COUNT - 1}+`;
  return (
    <>
      {label} {count > 0 && <span className={styles.count}>{shown}</span>}
    </>
  );
}

interface InboxFiltersProps {
  filter: InboxFilter;
  counts: Inbox['counts'] | undefined;
  onChange: (change: Partial<InboxFilter>) => void;
}

export function InboxFilters({ filter, counts, onChange }: InboxFiltersProps): ReactElement {
  const [typed, setTyped] = useState('');
  const search = useEffectEvent(() => onChange({ search: typed.trim() || undefined }));
  useEffect(() => {
    const timer = setTimeout(() => search(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <search className={styles.filters}>
      <div className={styles.search}>
        <Icon icon={searchOutline} size={16} />
        <input
          type="search"
          aria-label="Search tickets"
          aria-keyshortcuts="/"
          placeholder="Rider, phone, order or message"
          maxLength={MAX_SEARCH_LENGTH}
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
        />
      </div>
      <Segments
        label="Queue"
        value={filter.search ? undefined : filter.queue}
        onChange={(queue) => {
          setTyped('');
          onChange({ queue, search: undefined });
        }}
        options={[
          { value: 'agent', label: counted('To answer', counts?.agent), shortcut: '1' },
          { value: 'rider', label: counted('Replied', counts?.rider), shortcut: '2' },
          { value: 'closed', label: 'Closed', shortcut: '3' },
        ]}
      />
      <select
        aria-label="Category"
        onChange={({ target }) =>
          onChange({ category: categorySchema.safeParse(target.value).data })
        }
      >
        <option value="">Any category</option>
        {Object.entries(CATEGORY_LABELS).map(([category, label]) => (
          <option key={category} value={category}>
            {label}
          </option>
        ))}
      </select>
      <select
        aria-label="Taken by"
        onChange={({ target }) => onChange({ takenBy: takenBySchema.safeParse(target.value).data })}
      >
        <option value="">Any agent</option>
        <option value="me">Taken by me</option>
        <option value="nobody">Not taken</option>
      </select>
    </search>
  );
}
