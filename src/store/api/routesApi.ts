import { formatPoint, type StopPlan, stopPlanSchema } from '@pannier/domain';

import type { Failure } from '../failure';
import { selectLatestFix } from '../slices/phoneSlice';
import type { RootState } from '../store';
import { api } from './api';

export const { useGetStopPlanQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /** The argument stands for the rider's orders, so that a change to them asks again. */
    getStopPlan: build.query<StopPlan, string>({
      async queryFn(_orders, { getState }, _options, send) {
        const fix = selectLatestFix(getState() as RootState);
        const params = fix ? { from: formatPoint(fix) } : {};
        return (await send({ url: '/plan', params, reply: stopPlanSchema })) as
          { data: StopPlan } | { error: Failure };
      },
      providesTags: ['route'],
    }),
  }),
});
