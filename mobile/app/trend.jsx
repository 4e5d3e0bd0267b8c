export { default } from '@/screens/dashboard/trend-screen';
