import { defineValue, isString } from './valueDefinitions';

/** How the office's documents look. Stored apart from the settings, because it can hold an image. */
export const REPORT_FORMAT_DEFINITIONS = {
  title: defineValue('', isString),
};
