export { default } from '@/screens/admin/survey-wording-screen';
