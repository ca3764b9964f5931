import type { AxiosInstance } from 'axios';

import type { FeedbackCreate } from '@/types/account';

export async function sendFeedback(http: AxiosInstance, feedback: FeedbackCreate): Promise<void> {
  await http.post('/feedback', feedback);
}
