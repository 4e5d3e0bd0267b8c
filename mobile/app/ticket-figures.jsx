export { default } from '@/screens/dashboard/ticket-figures-screen';
