export const RATING_KEYS = ['accuracy', 'technical', 'intangibles'] as const;
export const RATING_VALUES = [1, 2, 3, 4, 5] as const;

export type RatingKey = (typeof RATING_KEYS)[number];
export type OverallRatings = Record<RatingKey, number | null>;

export const RATING_LABELS: Record<RatingKey, {name: string; lowest: string; highest: string}> = {
  accuracy: {name: 'Stylistic accuracy', lowest: 'Not to style', highest: 'Classic example'},
  technical: {name: 'Technical merit', lowest: 'Significant flaws', highest: 'Flawless'},
  intangibles: {name: 'Intangibles', lowest: 'Lifeless', highest: 'Wonderful'},
};

const MAX_RATING_SUM = 15;

/** Scales the sum of the three ratings to `maxScore`. Returns null unless all three are set. */
export function scaleRatings({accuracy, technical, intangibles}: OverallRatings, maxScore: number): number | null {
  if (accuracy === null || technical === null || intangibles === null) {
    return null;
  }
  return Math.round(((accuracy + technical + intangibles) * maxScore) / MAX_RATING_SUM);
}
