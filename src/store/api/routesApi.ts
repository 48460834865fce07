import { formatPoint, type StopPlan, stopPlanSchema } from '@pannier/domain';

import { selectLatestFix } from '../slices/phoneSlice';
import { api, thunkQuery } from './api';
import { callServer } from './transport';

export const { useGetStopPlanQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /** The argument stands for the rider's orders, so that a change to them asks again. */
    getStopPlan: build.query<StopPlan, string>({
      queryFn: thunkQuery(() => (dispatch, getState) => {
        const fix = selectLatestFix(getState());
        const params = fix ? { from: formatPoint(fix) } : {};
        return dispatch(callServer({ url: '/plan', params, reply: stopPlanSchema }));
      }),
      providesTags: ['route'],
    }),
  }),
});
