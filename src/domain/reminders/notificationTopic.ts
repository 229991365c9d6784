import { z } from 'zod';
import { localDateSchema } from '../dates/localDate';

/** What a notification is about. It is stored with the notification and returned by a press. */
export const notificationTopicSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('timer') }),
  z.object({ kind: z.literal('dailyReminder') }),
  z.object({ kind: z.literal('planReminder'), date: localDateSchema }),
]);

export type NotificationTopic = z.infer<typeof notificationTopicSchema>;
