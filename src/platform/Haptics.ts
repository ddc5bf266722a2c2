export interface Haptics {
  playFeedback(feedbackType: 'tap' | 'success' | 'warning'): void;
}
