import {z} from 'zod';
import {formatLongDate, getLocalDate} from './calendarDate';
import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  calendarDateSchema,
  idSchema,
  timestampSchema,
} from './fieldSchemas';
import {MAX_LENGTHS} from './limits';
import {TABLE_POSITIONS} from './position';
import {compareText, joinDetails} from './text';

export const flightSchema = z.object({
  id: idSchema,
  name: z.string(),
  competitionName: z.string().nullable(),
  date: calendarDateSchema,
  position: z.enum(TABLE_POSITIONS),
  coJudge: z.string().nullable(),
  /** The largest accepted difference between the two judges' totals. */
  scoreTolerance: z.int().min(0),
  usesUploadFileNames: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Flight = z.infer<typeof flightSchema>;

export const flightFormSchema = flightSchema
  .pick({date: true, position: true, scoreTolerance: true, usesUploadFileNames: true})
  .extend({
    name: buildRequiredTextSchema(MAX_LENGTHS.flightName, 'Enter a name, like Table 3.'),
    competitionName: buildOptionalTextSchema(MAX_LENGTHS.competitionName),
    coJudge: buildOptionalTextSchema(MAX_LENGTHS.judgeName),
  });

export type FlightFields = z.output<typeof flightFormSchema>;

export const FLIGHT_DEFAULTS = {competitionName: null, coJudge: null, scoreTolerance: 7, usesUploadFileNames: false};

/** Returns every flight field that prints, as one line. */
export function formatFlightHeading(flight: Pick<Flight, 'competitionName' | 'name' | 'date'>): string {
  return joinDetails([flight.competitionName, flight.name, formatLongDate(flight.date)]);
}

export function compareNewestFirst(left: Flight, right: Flight): number {
  return left.date === right.date ? compareText(right.createdAt, left.createdAt) : compareText(right.date, left.date);
}

/** Replaces an unreadable flight, so that its entries stay reachable. Any restored version of it is newer. */
export function createRecoveredFlight(id: string, time: Date): Flight {
  return {
    ...FLIGHT_DEFAULTS,
    id,
    name: 'Recovered flight',
    date: getLocalDate(time),
    position: 'A',
    createdAt: time.toISOString(),
    updatedAt: new Date(0).toISOString(),
  };
}
