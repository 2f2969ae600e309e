/** The parts of Firestore's `ListenResponse` that the traffic meter counts. */
export interface ListenResponse {
  documentChange?: { document: { name: string; updateTime: string }; targetIds?: number[] };
  targetChange?: { targetChangeType?: string };
}

type Frame = [sequenceNumber: number, payload: [ListenResponse]][];

/** Reports each message of a WebChannel response: frames of `<length>\n<JSON>`, in any chunking. */
export async function readListenStream(
  response: Response,
  onMessage: (message: ListenResponse) => void,
): Promise<void> {
  let pendingText = '';

  function readFrames(chunk: string): void {
    pendingText += chunk;
    for (;;) {
      const startIndex = pendingText.indexOf('\n') + 1;
      const endIndex = startIndex + Number(pendingText.slice(0, startIndex));
      if (startIndex === 0 || endIndex > pendingText.length) {
        return;
      }
      const frame: Frame = JSON.parse(pendingText.slice(startIndex, endIndex));
      frame.forEach(([, [message]]) => onMessage(message));
      pendingText = pendingText.slice(endIndex);
    }
  }

  await response.body
    ?.pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: readFrames }));
}
