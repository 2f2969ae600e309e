import type { Dependencies } from '../dependencies';
import type { PushPayload } from './pushSender';

/** Limits the sends for one notification, because a client can register any number of tokens. */
const MAX_DEVICE_COUNT = 10;

/** Sends `payload` to the most recently registered devices of `userId`. Logs failures; never rejects. */
export async function sendPushToUser(
  { firestore, logger, pushSender }: Pick<Dependencies, 'firestore' | 'logger' | 'pushSender'>,
  userId: string,
  payload: PushPayload,
): Promise<void> {
  const logFailure = (error: unknown): void =>
    logger.warn(`Failed to send push ${payload.id} to user ${userId}`, error);

  try {
    const devices = await firestore
      .collection('deviceTokens')
      .where('userId', '==', userId)
      .orderBy('updatedAt', 'desc')
      .limit(MAX_DEVICE_COUNT)
      .get();
    await Promise.all(
      devices.docs.map(device => pushSender.send(device.get('token'), payload).catch(logFailure)),
    );
  } catch (error) {
    logFailure(error);
  }
}
