import type { Emotion } from '../services/api/generated';

export const EMOTION_LABELS: Record<Emotion, string> = {
  joyful: 'Joyful',
  calm: 'Calm',
  grateful: 'Grateful',
  hopeful: 'Hopeful',
  tired: 'Tired',
  sad: 'Sad',
  anxious: 'Anxious',
};

/** In display order. */
export const EMOTIONS = Object.keys(EMOTION_LABELS) as Emotion[];
