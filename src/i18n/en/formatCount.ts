import { FORMATTERS } from '../formatters';

/** Formats `count` with `noun`, whose plural must be regular. */
export function formatCount(count: number, noun: string): string {
  return `${FORMATTERS.en.formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}
