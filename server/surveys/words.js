// All that a respondent reads, apart from what the survey's admin wrote.
import { readFileSync } from 'node:fs';
import { languageFor, LANGUAGES } from '../../domain/languages.js';

const read = (language) =>
  JSON.parse(readFileSync(new URL(`words/${language}.json`, import.meta.url)));

const WORDS = new Map(Object.keys(LANGUAGES).map((language) => [language, read(language)]));

export const wordsIn = (tag) => WORDS.get(languageFor(tag));
