import { withStandIns } from '../../../dev/services/withStandIns';
import { createRecordingNotifier } from '../../support/recordingNotifier';

/** The browser's real storage and files, with a notifier that tests reach as `window.notifier`. */
export function createServices() {
  const { startingTap, ...settings } = JSON.parse(localStorage.getItem('recording-notifier') ?? '{}');
  window.notifier = Object.assign(createRecordingNotifier(settings), { startingTap });
  return { ...withStandIns('paidmark'), notifier: window.notifier };
}
