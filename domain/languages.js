/** The languages that a form comes in, each under its own name. */
export const LANGUAGES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  tr: 'Türkçe',
  ar: 'العربية',
  he: 'עברית',
  ja: '日本語',
  ko: '한국어',
  zh: '简体中文',
  'zh-Hant': '繁體中文',
};

const TAG = /^([a-z]{2})(-[a-z\d]{2,4}){0,2}$/i;
const TRADITIONAL_CHINESE = /^zh-(hant|tw|hk|mo)/i;

/** Which of them serves a tag such as pt-BR, if any does. */
export function languageFor(tag) {
  const base = TAG.exec(tag)?.[1].toLowerCase();
  if (!(base in LANGUAGES)) return undefined;
  return TRADITIONAL_CHINESE.test(tag) ? 'zh-Hant' : base;
}
