export { default } from '@/screens/dashboard/dashboard-screen';
