import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Bones, Notice, type NoticeProps } from '@/src/components/ui';
import { classes } from '@/src/utils/classes';

/** The part of an RTK Query result that decides what to show. */
export interface QueryState<Data> {
  data?: Data;
  error?: { message?: string };
  isFetching?: boolean;
  refetch: () => unknown;
}

export interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  empty?: NoticeProps & { when: (data: Data) => boolean };
  /** Gives the skeleton a gutter, in a screen that has none. */
  padded?: boolean;
  children: (data: Data) => ReactNode;
}

/** Skeleton, error, empty or content. Data that is already here outlasts a failed refresh. */
export function QueryView<Data>({
  query,
  skeleton = <Bones />,
  empty,
  padded,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { data, error, isFetching, refetch } = query;
  if (data !== undefined) return empty?.when(data) ? <Notice {...empty} /> : <>{children(data)}</>;
  if (!error) return <View className={classes(padded && 'p-gutter')}>{skeleton}</View>;
  return (
    <Notice
      icon="cloud-offline-outline"
      tone="warning"
      title="This did not load"
      message={error.message}
      action={{ label: 'Try again', icon: 'refresh', busy: isFetching, onPress: () => refetch() }}
    />
  );
}
