import type { Haptics } from '../../src/platform/Haptics';

export interface FakeHaptics extends Haptics {
  playedFeedbackTypes: string[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedbackTypes: string[] = [];
  return { playedFeedbackTypes, playFeedback: (feedbackType) => playedFeedbackTypes.push(feedbackType) };
}
