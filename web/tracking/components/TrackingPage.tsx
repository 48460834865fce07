import { LINK_LIFE_H } from '@pannier/domain';
import { useQuery } from '@tanstack/react-query';
import { checkmark, cloudOfflineOutline, linkOutline, timeOutline } from 'ionicons/icons';
import { type ReactElement, useState } from 'react';

import { Button, Notice, type NoticeProps, RequestError } from '../../shared';
import { trackingQuery } from '../useTracking';
import { Frame } from './Frame';
import { LiveOrder } from './LiveOrder';
import { Loading } from './Loading';

/** By the status of the server's reply. */
const DEAD_LINKS: Record<number, NoticeProps> = {
  404: {
    icon: linkOutline,
    title: 'This link does not work',
    message:
      'Part of it may be missing. Open it again from your message, or ask the store that you ordered from.',
  },
  410: {
    icon: timeOutline,
    title: 'This link has expired',
    message: `A link stops working ${LINK_LIFE_H} hours after its order ends, or once its details are deleted. The store that you ordered from can still help.`,
  },
};

const ERASED: NoticeProps = {
  icon: checkmark,
  tone: 'success',
  title: 'Your details were deleted',
  message: 'This link no longer works. You can close this page.',
};

function wholePage(notice: NoticeProps): ReactElement {
  return (
    <Frame title={notice.title}>
      <Notice heading="h1" {...notice} />
    </Frame>
  );
}

export function TrackingPage(): ReactElement {
  const { data, error, refetch } = useQuery(trackingQuery);
  const [erased, setErased] = useState(false);

  const deadLink = error instanceof RequestError && DEAD_LINKS[error.status];
  if (erased) return wholePage(ERASED);
  if (deadLink) return wholePage(deadLink);
  if (data) return <LiveOrder fetched={data} onErased={() => setErased(true)} />;
  if (!error) return <Loading />;
  return wholePage({
    icon: cloudOfflineOutline,
    tone: 'warning',
    title: 'Your order did not load',
    message: error.message,
    children: <Button onClick={() => refetch()}>Try again</Button>,
  });
}
