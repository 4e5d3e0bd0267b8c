export { default } from '@/screens/admin/survey-screen';
