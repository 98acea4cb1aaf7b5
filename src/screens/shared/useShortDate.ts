import {formatShortDate, getLocalDate} from '../../domain/calendarDate';
import {useServices} from './ScreenContext';

export function useShortDate(date: string): string {
  return formatShortDate(date, getLocalDate(useServices().getCurrentTime()));
}
