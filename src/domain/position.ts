/** A judge's seat at the table. It selects the template set of the drafted comments. */
export const TABLE_POSITIONS = ['A', 'B'] as const;

export type TablePosition = (typeof TABLE_POSITIONS)[number];
