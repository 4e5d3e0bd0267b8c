export { default } from '@/screens/tickets/ticket-answers-screen';
