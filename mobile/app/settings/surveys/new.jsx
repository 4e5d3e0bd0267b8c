export { default } from '@/screens/admin/survey-form-screen';
