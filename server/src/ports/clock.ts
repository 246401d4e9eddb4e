/** The source of business time. Tokens, codes, rate limits and webhook signatures use real time. */
export abstract class Clock {
  abstract now(): Date;
}
