export * from './catalogue';
export * from './problem';
export * from './refusal';
export type { ProblemWording } from './wording';
