export { default } from '@/screens/admin/surveys-screen';
