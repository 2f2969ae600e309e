import { enterText, pressButton, pressControl } from '@/testing/renderApp';

export async function captureRetake() {
  await pressButton('Retake');
  await pressButton('Shutter');
}

export async function retakePhoto() {
  await captureRetake();
  await pressButton('Keep the new one');
}

export async function selectMood(moodName: string) {
  await pressControl('radio', moodName);
}

export async function replaceNote(text: string) {
  await pressButton(/^(Add a|Edit) note/);
  await enterText('Note', text);
  await pressButton('Done');
}

export async function deleteTodayMoment() {
  await pressButton('Open today’s moment');
  await pressButton('More');
  await pressButton('Delete moment');
  await pressButton('Delete');
}
