import { type Challenge, challengeSchema, type Login, type SetPassword } from '@pannier/domain';

import { api } from './api';
import type { ApiRequest } from './transport';

function askForCode(url: string, body: object): ApiRequest {
  return { url, method: 'POST', body, reply: challengeSchema };
}

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    login: build.mutation<Challenge, Login>({
      query: (login) => askForCode('/auth/login', { ...login, role: 'rider' }),
    }),
    setPassword: build.mutation<Challenge, SetPassword>({
      query: (change) => askForCode('/auth/password', { ...change, role: 'rider' }),
    }),
    resendCode: build.mutation<Challenge, Pick<Challenge, 'challengeId'>>({
      query: (challenge) => askForCode('/auth/resend', challenge),
    }),
  }),
});

export const { useLoginMutation, useSetPasswordMutation, useResendCodeMutation } = authApi;
