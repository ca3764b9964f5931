import { sendFeedback } from '@/services/feedbackService';
import type { FeedbackCreate } from '@/types/account';

import { serverApi, withSession } from './baseApi';

export const feedbackApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    sendFeedback: build.mutation<void, FeedbackCreate>({
      queryFn: withSession(({ http }, feedback) => sendFeedback(http, feedback)),
    }),
  }),
});

export const { useSendFeedbackMutation } = feedbackApi;
